import { type ChangeRestriction, RESTRICTION_MESSAGES } from '@/domain/booking';
import type { DeclarationProblem } from '@/domain/declaration';
import { describeDeclarationProblem } from '@/features/declaration';
import { useIsOffline } from '@/lib/hooks/useIsOffline';

/** Returns why a change cannot be submitted yet, or null. */
export function useChangeBlocker(
  restriction: ChangeRestriction | null,
  problem?: DeclarationProblem,
): string | null {
  const isOffline = useIsOffline();
  if (restriction) return RESTRICTION_MESSAGES[restriction];
  if (problem) return describeDeclarationProblem(problem);
  return isOffline ? 'Connect to change this booking.' : null;
}
