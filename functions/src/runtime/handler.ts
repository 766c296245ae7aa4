import type { Role } from '@/domain/account';
import type { OperationName, OperationOutput, ParsedInput } from '@/domain/contract';
import type { ServerContext } from './context';

export interface Caller {
  /** Empty for a guest. */
  userId: string;
  /** Resolved against the stored role for staff operations only. Otherwise `trekker`. */
  role: Role;
  /** Set for staff operations only. */
  contact: string;
  ipAddress: string;
  appVersion: string;
}

export type Handler<Name extends OperationName> = (
  context: ServerContext,
  input: ParsedInput<Name>,
  caller: Caller,
) => Promise<OperationOutput<Name>>;
