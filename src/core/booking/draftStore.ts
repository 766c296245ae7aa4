import type { EmergencyContact } from '@/domain/common/contactFields';
import {
  type DeclarationDraft,
  type DraftStatement,
  EMPTY_DECLARATION_DRAFT,
  getDraftStatement,
} from '@/domain/declaration';
import { getIdentityKey, type Passenger, type Vehicle } from '@/domain/party';
import { createParser } from '@/lib/parser';
import { createPersistedStore } from '@/lib/storage/persistence';

export interface DraftHold {
  bookingId: string;
  slotId: string;
  startsAt: number;
  count: number;
  expiresAt: number;
}

export interface Draft {
  hold: DraftHold | null;
  passengers: Passenger[];
  /** The fields of an open passenger form. Never includes the ID number, which may be a full Aadhaar. */
  unsavedPassenger: Record<string, string | null> | null;
  /** As typed. An empty `regNumber` means no vehicle. */
  vehicle: Omit<Vehicle, 'id'>;
  /** As typed. Null until edited, and the profile's contact applies. */
  emergencyContact: EmergencyContact | null;
  /** As typed. Null until edited, and the profile's number applies. */
  mobileNumber: string | null;
  declarations: DeclarationDraft;
}

const EMPTY_DRAFT: Draft = {
  hold: null,
  passengers: [],
  unsavedPassenger: null,
  vehicle: { regNumber: '', type: 'car' },
  emergencyContact: null,
  mobileNumber: null,
  declarations: EMPTY_DECLARATION_DRAFT,
};

export const useDraftStore = createPersistedStore({
  name: 'draft',
  owner: 'account',
  initialState: EMPTY_DRAFT,
  parse: createParser<Draft>(
    {
      hold: 'nullable',
      passengers: 'array',
      vehicle: 'object',
      declarations: 'object',
    },
    () => ({ mobileNumber: null }),
  ),
});

export function clearDraft(): void {
  void useDraftStore.update(EMPTY_DRAFT);
}

export function updateDeclarations(changes: Partial<DeclarationDraft>): void {
  void useDraftStore.update({ declarations: { ...useDraftStore.getState().declarations, ...changes } });
}

export function updateStatement(passenger: Passenger, changes: Partial<DraftStatement>): void {
  const { declarations } = useDraftStore.getState();
  const statement = { ...getDraftStatement(declarations, passenger), ...changes };
  updateDeclarations({
    statementsByIdentity: { ...declarations.statementsByIdentity, [getIdentityKey(passenger)]: statement },
  });
}
