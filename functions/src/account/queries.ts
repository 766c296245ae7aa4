import type { ServerQuery } from '../database/collections';

export function selectAdministrators(): ServerQuery<'users'> {
  return { collection: 'users', filters: [['role', '==', 'admin']] };
}
