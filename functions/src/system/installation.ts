import { ROLE_LABELS, type User } from '@/domain/account';
import { findOrCreateUser, recordAudit } from '../account';
import type { Database } from '../database/Database';
import { createInitialForm } from '../declaration';

/** The operator's command. On an empty database it also publishes the initial declaration form. */
export function createAdministrator(database: Database, contact: string): Promise<User> {
  return database.runAtomic(async (unit) => {
    const user: User = { ...(await findOrCreateUser(unit, contact)), role: 'admin' };
    unit.set('users', user.id, user);
    await createInitialForm(unit);
    recordAudit(unit, { userId: '', contact: 'Operator' }, 'role_set', `${contact}: ${ROLE_LABELS.admin}`);
    return user;
  });
}
