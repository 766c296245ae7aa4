import { z } from 'zod';
import type { EmergencyContact } from '@/domain/common/contactFields';
import { bookingIdSchema, type OperationSpec } from '@/domain/common/operation';
import type { DeclarationRecord } from './declaration';
import { type DeclarationForm, formContentSchema } from './declarationForm';

export const DECLARATION_OPERATIONS = {
  publishForm: {
    access: 'admin',
    input: z.object({ baseVersion: z.int().min(1), content: formContentSchema }),
    errors: ['edit_conflict'],
  },
  readDeclarations: { access: 'admin', input: z.object({ bookingId: bookingIdSchema }), errors: [] },
} satisfies Record<string, OperationSpec>;

export interface DeclarationOutputs {
  publishForm: DeclarationForm;
  readDeclarations: DeclarationRecord & {
    notClearedPassengerIds: string[];
    emergencyContact: EmergencyContact | null;
  };
}
