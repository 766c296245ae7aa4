import { PAGE_SIZE, type QuerySpec } from '@/domain/common/query';
import type { AuditEntry } from './audit';
import type { User } from './user';

export function selectStaff(): QuerySpec<'users', keyof User> {
  return { collection: 'users', filters: [['role', 'in', ['gate', 'admin']]] };
}

export function selectAuditLog(): QuerySpec<'auditLog', keyof AuditEntry> {
  return { collection: 'auditLog', orderBy: ['createdAt', 'desc'], limit: PAGE_SIZE };
}
