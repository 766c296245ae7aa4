import type { Access } from '@/core/models/contract/operation';
import { AppError } from '@/core/models/errors';
import { getEffectiveRole, getUserContact } from '@/core/models/user';
import type { ServerContext } from '../context';
import type { Caller } from './handler';

export interface Credentials {
  token: { uid: string; role?: unknown } | null;
  ipAddress: string;
}

export async function authorizeCaller(
  context: ServerContext,
  access: Access,
  { token, ipAddress }: Credentials,
): Promise<Caller> {
  const caller: Caller = { userId: token?.uid ?? '', role: 'trekker', contact: '', ipAddress };
  if (access === 'guest') return caller;
  if (!token) throw new AppError('unauthenticated');
  if (access === 'user') return caller;

  const user = await context.database.find('users', token.uid);
  const role = user && getEffectiveRole(token.role, user.role);
  if (!user || (role !== 'admin' && role !== access)) throw new AppError('forbidden');
  return { ...caller, role, contact: getUserContact(user) };
}
