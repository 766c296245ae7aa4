import { getEffectiveRole, getUserContact } from '@/domain/account';
import { AppError } from '@/domain/common/errors';
import type { Access } from '@/domain/common/operation';
import type { ServerContext } from '../runtime/context';
import type { Caller } from '../runtime/handler';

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
  const caller: Caller = { userId: token?.uid ?? '', role: 'trekker', contact: '', ...origin };
  if (access === 'guest') return caller;
  if (!token) throw new AppError('unauthenticated');
  if (access === 'user') return caller;

  const user = await context.database.find('users', token.uid);
  const role = user && getEffectiveRole(token.role, user.role);
  if (!user || (role !== 'admin' && role !== access)) throw new AppError('forbidden');
  return { ...caller, role, contact: getUserContact(user) };
}
