import type { AuditEntry, User } from '@/domain/account';
import type { MessageRecord, PersonalAlert, ReadMarks } from '@/domain/alert';
import { type Booking, parseBooking } from '@/domain/booking';
import type { Declaration, DeclarationForm } from '@/domain/declaration';
import { type GateDevice, parseRosterEntry, type RosterEntry } from '@/domain/gate';
import { type Acknowledgement, type Notice, parseNotice, type SightingReport } from '@/domain/notice';
import type { BookingSummary } from '@/domain/office';
import type { SavedPassenger, SavedVehicle } from '@/domain/party';
import type { Refund } from '@/domain/payment';
import { type LocationPing, parseSosEvent, type SosEvent } from '@/domain/sos';
import type { ChannelStatus, Fault, JobRun } from '@/domain/system';
import {
  parseSlot,
  parseTrek,
  parseWeather,
  type Schedule,
  type Slot,
  type StoredTrek,
  type WaitlistEntry,
  type Weather,
} from '@/domain/trail';
import type { Parser } from '@/lib/parser';

/** The document type of each Firestore collection that the app reads. */
export interface AppCollections {
  users: User;
  treks: StoredTrek;
  schedules: Schedule;
  slots: Slot;
  waitlistEntries: WaitlistEntry;
  weather: Weather;
  passengers: SavedPassenger;
  vehicles: SavedVehicle;
  bookings: Booking;
  companionTrips: Booking;
  bookingSummaries: BookingSummary;
  refunds: Refund;
  declarationForms: DeclarationForm;
  declarations: Declaration;
  notices: Notice;
  noticeRevisions: Notice;
  sightingReports: SightingReport;
  alerts: PersonalAlert;
  readMarks: ReadMarks;
  acknowledgements: Acknowledgement;
  roster: RosterEntry;
  gateDevices: GateDevice;
  sosEvents: SosEvent;
  pings: LocationPing;
  auditLog: AuditEntry;
  messages: MessageRecord;
  channelStatuses: ChannelStatus;
  jobRuns: JobRun;
  faults: Fault;
}

const PARSERS: { [Name in keyof AppCollections]?: Parser<AppCollections[Name]> } = {
  bookings: parseBooking,
  companionTrips: parseBooking,
  notices: parseNotice,
  noticeRevisions: parseNotice,
  roster: parseRosterEntry,
  slots: parseSlot,
  sosEvents: parseSosEvent,
  treks: parseTrek,
  weather: parseWeather,
};

/** Returns a document of any released format in the current one, or undefined if it is damaged. */
export function parseDocument(collection: string, data: unknown): unknown {
  const parse = PARSERS[collection as keyof AppCollections];
  return parse ? parse(data) : data;
}
