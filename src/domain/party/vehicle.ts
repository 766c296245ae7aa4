import { createParser } from '@/lib/parser';
import type { Vehicle } from './vehicleSchema';

export const VEHICLE_TYPE_LABELS = { 'two-wheeler': 'Two-wheeler', car: 'Car', bus: 'Bus' } as const;

const REGISTRATION_FORMATS = [
  /([A-Z]{2})(\d{1,2})([A-Z]{0,3})(\d{1,4})/, // State series: KL 06 AB 1234, DL 1 CAA 1111
  /(\d{2})(BH)(\d{4})([A-Z]{1,2})/, // Bharat series: 22 BH 1234 AA
  /([A-Z]{3})(\d{1,4})/, // Before 1989: KRE 1234
  /(T\d{4})([A-Z]{2})(\d{4})([A-Z]{1,2})/, // Temporary: T0126 KL 1234 A
  /(\d{1,3})(CD|CC|UN)(\d{1,4}[A-Z]?)/, // Diplomatic: 77 CD 12
];
export const REGISTRATION_PATTERN = new RegExp(
  `^(?:${REGISTRATION_FORMATS.map(({ source }) => source).join('|')})$`,
);

export function formatRegistration(regNumber: string): string {
  return REGISTRATION_PATTERN.exec(regNumber)?.slice(1).filter(Boolean).join(' ') ?? regNumber;
}

export function formatVehicle(vehicle: Vehicle | null): string {
  return vehicle
    ? `${formatRegistration(vehicle.regNumber)} · ${VEHICLE_TYPE_LABELS[vehicle.type]}`
    : 'No vehicle';
}

export const parseVehicle = createParser<Vehicle>({ id: 'string', regNumber: 'string', type: 'string' });
