import { getEffectiveRole, getUserContact } from '@/domain/account';
import { AppError } from '@/domain/common/errors';
import type { Access } from '@/domain/common/operation';
import type { ServerContext } from '../runtime/context';
import type { Caller } from '../runtime/handler';
import { getMailboxId } from './users';

export interface Credentials {
  token: { uid: string; role?: unknown } | null;
  ipAddress: string;
  appVersion: string;
}

export async function authorizeCaller(
  context: ServerContext,
  access: Access,
  { token, ...origin }: Credentials,
): Promise<Caller> {
  if (access === 'guest')
    return { userId: token?.uid ?? '', role: 'trekker', contact: '', mailboxId: '', ...origin };
  if (!token) throw new AppError('unauthenticated');

  // A token stays valid for up to an hour after its account is deleted.
  const user = await context.database.find('users', token.uid);
  if (!user) throw new AppError('account_deleted');
  const role = getEffectiveRole(token.role, user.role);
  if (access !== 'user' && role !== 'admin' && role !== access) throw new AppError('forbidden');
  const contact = getUserContact(user);
  return { userId: user.id, role, contact, mailboxId: getMailboxId(contact), ...origin };
}
