import { AppError } from '@/domain/common/errors';
import type { OperationSpec } from '@/domain/common/operation';
import { type OperationName, type OperationOutput, OPERATIONS, type ParsedInput } from '@/domain/contract';
import { authorizeCaller, type Credentials } from '../account';
import type { ServerContext } from '../runtime/context';
import { parseInput, toAppError } from '../runtime/errorMapping';
import { isUpdateRequired } from './appVersion';
import { HANDLERS } from './handlers';

/** Authorizes, validates and runs one operation. Rejects only with an AppError. */
export async function runOperation<Name extends OperationName>(
  context: ServerContext,
  name: Name,
  input: unknown,
  credentials: Credentials,
): Promise<OperationOutput<Name>> {
  try {
    const spec: OperationSpec = OPERATIONS[name];
    if (!spec.isOpenToOldApps && isUpdateRequired(context, credentials.appVersion))
      throw new AppError('update_required');
    const caller = await authorizeCaller(context, spec.access, credentials);
    return await HANDLERS[name](context, parseInput(spec.input, input) as ParsedInput<Name>, caller);
  } catch (error) {
    throw toAppError(error, name);
  }
}
