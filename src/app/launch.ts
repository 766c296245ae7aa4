import { Linking } from 'react-native';
import { useSessionStore } from '@/core/account/boot';
import { listBookings } from '@/core/booking/boot';
import type { Booking } from '@/domain/booking';
import { findTrekDayTicket, hasUsableTicket } from '@/domain/booking/boot';
import { getNow } from '@/lib/device/clockStore';

export const URL_SCHEME = 'sholapass';

// Captures the path of a web URL or an app link.
const PATH_PATTERN = new RegExp(`^(?:https?://[^/]+|${URL_SCHEME}:/)/+([^?#]*)`);

export interface Launch {
  /** The stored ticket that the app opens on. */
  ticket: Booking | undefined;
  hasLink: boolean;
}

/** Selects the ticket that the launch link names or, without a link, the ticket for today. */
export async function readLaunch(): Promise<Launch> {
  const url = await Linking.getInitialURL();
  const path = PATH_PATTERN.exec(url ?? '')?.[1];
  const tickets = listBookings().filter(hasUsableTicket);
  if (path) return { hasLink: true, ticket: tickets.find((booking) => path === `ticket/${booking.id}`) };
  const isTrekker = useSessionStore.getState().session?.role === 'trekker';
  return { hasLink: false, ticket: isTrekker ? findTrekDayTicket(tickets, getNow()) : undefined };
}
