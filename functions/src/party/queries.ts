import type { ServerQuery } from '../database/collections';

export function selectUserIdDocuments(userId: string): ServerQuery<'idDocuments'> {
  return { collection: 'idDocuments', filters: [['userId', '==', userId]] };
}
