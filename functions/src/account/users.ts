import { isEmail } from '@/domain/common/contact';
import { DEFAULT_PREFERENCES, type User } from '@/domain/account/user';
import type { UnitOfWork } from '../database/UnitOfWork';
import { computeSha256 } from '../runtime/hashing';

export function getContactId(contact: string): string {
  return computeSha256(contact);
}

/** The `accounts` document is a unique index on `contact`: concurrent first sign-ins get one user. */
export async function findOrCreateUser(unit: UnitOfWork, contact: string): Promise<User> {
  const account = await unit.find('accounts', getContactId(contact));
  if (account) return unit.get('users', account.userId);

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
