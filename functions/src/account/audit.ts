import type { AuditAction } from '@/domain/account';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { Caller } from '../runtime/handler';

export function recordAudit(
  unit: UnitOfWork,
  caller: Pick<Caller, 'userId' | 'contact'>,
  action: AuditAction,
  subject: string,
): void {
  const id = unit.createId();
  unit.set('auditLog', id, {
    id,
    actorId: caller.userId,
    actorContact: caller.contact,
    action,
    subject,
    createdAt: unit.now,
  });
}
