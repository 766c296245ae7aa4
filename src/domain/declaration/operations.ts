import { z } from 'zod';
import type { EmergencyContact } from '@/domain/common/contactFields';
import { bookingIdSchema, type OperationSpec } from '@/domain/common/operation';
import type { DeclarationRecord } from './declaration';
import { type DeclarationForm, formContentSchema } from './declarationForm';

export const DECLARATION_OPERATIONS = {
  publishForm: {
    access: 'admin',
    input: z.object({ baseVersion: z.int().min(1), content: formContentSchema }),
    errors: ['edit_conflict', 'form_unchanged'],
  },
  readDeclarations: { access: 'admin', input: z.object({ bookingId: bookingIdSchema }), errors: [] },
} satisfies Record<string, OperationSpec>;

export interface DeclarationOutputs {
  publishForm: DeclarationForm;
  readDeclarations: DeclarationRecord & {
    /** Each companion's own number or address, by passenger ID. */
    companionContacts: Record<string, string>;
    emergencyContact: EmergencyContact | null;
  };
}
