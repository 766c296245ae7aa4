import { createParser } from '@/lib/parser';
import type { Vehicle } from './vehicleSchema';

export const VEHICLE_TYPE_LABELS = { 'two-wheeler': 'Two-wheeler', car: 'Car', bus: 'Bus' } as const;

// A state series (KL 06 AB 1234, DL 1 CAA 1111) or the Bharat series (22 BH 1234 AA).
export const REGISTRATION_PATTERN =
  /^(?:([A-Z]{2})(\d{1,2})([A-Z]{0,3})(\d{1,4})|(\d{2})(BH)(\d{4})([A-Z]{1,2}))$/;

export function formatRegistration(regNumber: string): string {
  return REGISTRATION_PATTERN.exec(regNumber)?.slice(1).filter(Boolean).join(' ') ?? regNumber;
}

export function formatVehicle(vehicle: Vehicle | null): string {
  return vehicle
    ? `${formatRegistration(vehicle.regNumber)} · ${VEHICLE_TYPE_LABELS[vehicle.type]}`
    : 'No vehicle';
}

export const parseVehicle = createParser<Vehicle>({ id: 'string', regNumber: 'string', type: 'string' });
