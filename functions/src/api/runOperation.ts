import type { z } from 'zod';
import {
  type OperationName,
  type OperationOutput,
  OPERATIONS,
  type ParsedInput,
} from '@/domain/contract/operations';
import type { ServerContext } from '../runtime/context';
import { HANDLERS } from './handlers';
import { authorizeCaller, type Credentials } from '../account/authorize';
import { parseInput, toAppError } from '../runtime/errorMapping';

/** Authorizes, validates and runs one operation. Rejects only with an AppError. */
export async function runOperation<Name extends OperationName>(
  context: ServerContext,
  name: Name,
  input: unknown,
  credentials: Credentials,
): Promise<OperationOutput<Name>> {
  try {
    const caller = await authorizeCaller(context, OPERATIONS[name].access, credentials);
    const schema: z.ZodType = OPERATIONS[name].input;
    return await HANDLERS[name](context, parseInput(schema, input) as ParsedInput<Name>, caller);
  } catch (error) {
    throw toAppError(error, name);
  }
}
