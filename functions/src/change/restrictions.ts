import type { ChangeRestriction } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';

export function assertUnrestricted(restriction: ChangeRestriction | null): void {
  if (restriction) throw new AppError('change_not_allowed', { reason: restriction });
}
