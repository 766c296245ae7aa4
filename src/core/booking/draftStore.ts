import { z } from 'zod';
import {
  type DeclarationDraft,
  declarationDraftSchema,
  type DraftStatement,
  EMPTY_DECLARATION_DRAFT,
  getDraftStatement,
} from '@/domain/declaration/declarationDraft';
import { getIdentityKey, type Passenger, passengerSchema } from '@/domain/party/passenger';
import { vehicleSchema } from '@/domain/party/vehicle';
import { createPersistedStore } from '@/lib/storage/persistence';

const draftSchema = z.object({
  hold: z
    .object({
      bookingId: z.string(),
      slotId: z.string(),
      startsAt: z.number(),
      count: z.int(),
      expiresAt: z.number(),
    })
    .nullable(),
  passengers: z.array(passengerSchema),
  /** The fields of an open passenger form. Never includes the ID number, which may be a full Aadhaar. */
  unsavedPassenger: z.record(z.string(), z.string().nullable()).nullable(),
  /** As typed. An empty `regNumber` means no vehicle. */
  vehicle: vehicleSchema.omit({ id: true }).extend({ regNumber: z.string() }),
  /** As typed. Null until edited, and the profile's contact applies. */
  emergencyContact: z.object({ name: z.string(), phone: z.string() }).nullable(),
  declarations: declarationDraftSchema,
  /** The open payment order. A change to the party must void it on the server. */
  orderId: z.string().nullable(),
});
export type Draft = z.infer<typeof draftSchema>;
export type DraftHold = NonNullable<Draft['hold']>;

const EMPTY_DRAFT: Draft = {
  hold: null,
  passengers: [],
  unsavedPassenger: null,
  vehicle: { regNumber: '', type: 'car' },
  emergencyContact: null,
  declarations: EMPTY_DECLARATION_DRAFT,
  orderId: null,
};

export const useDraftStore = createPersistedStore(
  'draft',
  EMPTY_DRAFT,
  (data) => draftSchema.safeParse(data).data,
);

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
