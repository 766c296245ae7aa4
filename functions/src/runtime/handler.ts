import type { Role } from '@/domain/account';
import type { OperationName, OperationOutput, ParsedInput } from '@/domain/contract';
import type { ServerContext } from './context';

export interface Caller {
  /** Empty for a guest. */
  userId: string;

  role: Role;
  contact: string;
  /** Equal for the aliases of one mailbox, which share their limits. */
  mailboxId: string;
  ipAddress: string;
  appVersion: string;
}

export type Handler<Name extends OperationName> = (
  context: ServerContext,
  input: ParsedInput<Name>,
  caller: Caller,
) => Promise<OperationOutput<Name>>;
