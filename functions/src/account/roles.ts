import { ROLE_LABELS, type User } from '@/domain/account';
import { AppError } from '@/domain/common/errors';
import { acquireLock } from '../database/locks';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { Handler } from '../runtime/handler';
import { recordAudit } from './audit';
import { selectAdministrators } from './queries';
import { findOrCreateUser } from './users';

/** Throws unless an administrator who has signed in remains after `callerId` removes `user`'s role. */
export async function assertRoleRemovable(unit: UnitOfWork, user: User, callerId: string): Promise<void> {
  if (user.role !== 'admin') return;
  // Serializes demotions, so that two administrators cannot demote each other concurrently.
  await acquireLock(unit, 'administrators');
  if ((await unit.count(selectAdministrators())) <= 1) throw new AppError('last_administrator');
  // The other administrator's contact may be mistyped. Only the caller's is known to work.
  if (user.id === callerId) throw new AppError('own_role');
}

export const setRole: Handler<'setRole'> = ({ database }, { contact, role }, caller) =>
  database.runAtomic(async (unit) => {
    const user = await findOrCreateUser(unit, contact);
    if (user.role === role) return;
    await assertRoleRemovable(unit, user, caller.userId);
    unit.set('users', user.id, { ...user, role, ...(role === 'trekker' && { roleRemovedAt: unit.now }) });
    recordAudit(unit, caller, 'role_set', `${contact}: ${ROLE_LABELS[user.role]} → ${ROLE_LABELS[role]}`);
  });
