import type { Position } from '@/domain/common/fields';
import { PAISE_PER_RUPEE } from '@/domain/common/money';
import { formatDate, formatTime, toTrailDate } from '@/domain/common/time';

// Each value here passes its DLT variable type: digits, or letters and digits.

export function toSmsDate(epochMs: number): string {
  return formatDate(toTrailDate(epochMs), 'dLLL');
}

export function toSmsTime(epochMs: number): string {
  return formatTime(epochMs, 'HHmm');
}

export function toSmsAmount(paise: number) {
  return {
    rupees: String(Math.floor(paise / PAISE_PER_RUPEE)),
    paise: String(paise % PAISE_PER_RUPEE).padStart(2, '0'),
  };
}

export function toSmsPhone(contact: string): string {
  return /^\+(\d+)$/.exec(contact)?.[1] ?? 'unknown';
}

export function toSmsPosition({ lat, lon, at }: Position) {
  const [latDegrees, latDigits] = Math.abs(lat).toFixed(5).split('.');
  const [lonDegrees, lonDigits] = Math.abs(lon).toFixed(5).split('.');
  return {
    latDegrees,
    latFraction: `${latDigits}${lat < 0 ? 'S' : 'N'}`,
    lonDegrees,
    lonFraction: `${lonDigits}${lon < 0 ? 'W' : 'E'}`,
    fixTime: toSmsTime(at),
  };
}
