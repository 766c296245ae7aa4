import { razorpaySheet } from '@/core/payment';
import type { Environment } from '@/core/server';
import { AppError } from '@/domain/common/errors';
import { KEY_PATTERN } from '@/domain/common/keys';
import { getFunctionsUrl } from '@/domain/contract';
import { createAppIdentityHeaders } from '@/lib/device/appIdentity';
import { createRuntime, type Runtime } from './createRuntime';

// Expo inlines only literal `process.env.NAME` expressions, so the name and the value are passed separately.
function requireSetting(name: string, value: string | undefined): string {
  if (!value?.trim()) throw new AppError('not_configured', { field: name, reason: 'missing' });
  return value.trim();
}

function readTicketPublicKeys(): string[] {
  const name = 'EXPO_PUBLIC_TICKET_PUBLIC_KEYS';
  const keys = requireSetting(name, process.env.EXPO_PUBLIC_TICKET_PUBLIC_KEYS)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (!keys.every((key) => KEY_PATTERN.test(key)))
    throw new AppError('not_configured', { field: name, reason: 'invalid' });
  return keys;
}

function readMapTileSettings(): Environment['mapTiles'] {
  const key = process.env.EXPO_PUBLIC_MAP_TILES_KEY?.trim();
  if (!key) return null;
  const headers = createAppIdentityHeaders(process.env.EXPO_PUBLIC_ANDROID_CERT_SHA1);
  return { url: 'https://tile.googleapis.com', key, headers };
}

export function createProductionRuntime(): Promise<Runtime> {
  const projectId = requireSetting(
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  );
  const apiKey = requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY);
  return createRuntime({
    firebase: { apiKey, projectId, functionsUrl: getFunctionsUrl(projectId) },
    ticketPublicKeys: readTicketPublicKeys(),
    mapTiles: readMapTileSettings(),
    webUrl: process.env.EXPO_PUBLIC_WEB_URL?.trim().replace(/\/$/, ''),
    paymentSheet: razorpaySheet,
    pushChannel: null,
  });
}
