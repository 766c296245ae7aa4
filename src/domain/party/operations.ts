import { z } from 'zod';
import { idSchema } from '@/domain/common/fields';
import type { OperationSpec } from '@/domain/common/operation';
import { passengerSchema } from './passengerSchema';
import { vehicleSchema } from './vehicleSchema';

export const PARTY_OPERATIONS = {
  savePassenger: {
    access: 'user',
    input: z.object({ passenger: passengerSchema }),
    errors: ['already_saved'],
  },
  saveVehicle: { access: 'user', input: z.object({ vehicle: vehicleSchema }), errors: ['already_saved'] },
  deleteSavedItem: {
    access: 'user',
    input: z.object({ collection: z.enum(['passengers', 'vehicles']), id: idSchema }),
    errors: [],
  },
} satisfies Record<string, OperationSpec>;
