import { DEFAULT_PREFERENCES, type User } from '@/domain/account';
import { isEmail } from '@/domain/common/contact';
import { AppError } from '@/domain/common/errors';
import { computeSha256 } from '../common/hashing';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { Handler } from '../runtime/handler';

export function getContactId(contact: string): string {
  return computeSha256(contact);
}

/** Equal for addresses that differ only by a +tag, or at Gmail by dots. */
export function getMailboxId(contact: string): string {
  const [localPart = '', domain = ''] = contact.replace(/\+[^@]*@/, '@').split('@');
  const isGmail = domain === 'gmail.com' || domain === 'googlemail.com';
  return computeSha256(isGmail ? `${localPart.replaceAll('.', '')}@gmail.com` : `${localPart}@${domain}`);
}

/** The `accounts` document is a unique index on `contact`: concurrent first sign-ins get one user. */
export async function findOrCreateUser(unit: UnitOfWork, contact: string): Promise<User> {
  const account = await unit.findGuarded('accounts', getContactId(contact));
  if (account) return getActiveUser(unit, account.userId);

  const user: User = {
    ...DEFAULT_PREFERENCES,
    id: unit.createId(),
    email: isEmail(contact) ? contact : null,
    phone: isEmail(contact) ? null : contact,
    role: 'trekker',
    createdAt: unit.now,
  };
  unit.set('accounts', getContactId(contact), { userId: user.id });
  unit.set('users', user.id, user);
  return user;
}

/** Returns the caller's account. `unit` then commits only if the account still exists. */
export async function getActiveUser(unit: UnitOfWork, userId: string): Promise<User> {
  const user = await unit.findGuarded('users', userId);
  if (!user) throw new AppError('account_deleted');
  return user;
}

export function getUserLockId(userId: string): string {
  return `user-${userId}`;
}

/** Lets a device whose credentials have stopped working learn whether its account was deleted. */
export const checkAccount: Handler<'checkAccount'> = async ({ database }, { userId }) => ({
  isDeleted: (await database.find('users', userId)) === null,
});
