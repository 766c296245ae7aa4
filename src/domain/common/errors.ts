import { CodedError } from '@/lib/errors';

/** Codes that any operation can return. `unreachable` is raised by the client only. */
export const COMMON_ERROR_CODES = [
  'unauthenticated',
  'account_deleted',
  'forbidden',
  'invalid_input',
  'not_found',
  'busy',
  'not_configured',
  'update_required',
  'record_damaged',
  'unreachable',
  'internal',
] as const;

export type ErrorCode =
  | (typeof COMMON_ERROR_CODES)[number]
  | 'rate_limited'
  | 'code_rejected'
  | 'sms_unavailable'
  | 'delivery_failed'
  | 'slot_closed'
  | 'slot_started'
  | 'slot_outside_window'
  | 'slot_exists'
  | 'insufficient_capacity'
  | 'capacity_available'
  | 'hold_limit'
  | 'report_outside_trek'
  | 'report_handled'
  | 'invitation_refused'
  | 'answers_changed'
  | 'form_unchanged'
  | 'waitlist_refused'
  | 'slot_in_use'
  | 'storage_full'
  | 'quota_below_usage'
  | 'hold_expired'
  | 'already_paid'
  | 'party_invalid'
  | 'id_document_missing'
  | 'declarations_invalid'
  | 'form_outdated'
  | 'declarations_locked'
  | 'fare_changed'
  | 'payment_unavailable'
  | 'payment_in_progress'
  | 'signature_invalid'
  | 'change_not_allowed'
  | 'refund_changed'
  | 'edit_conflict'
  | 'notice_ended'
  | 'notice_has_closed_dates'
  | 'date_already_closed'
  | 'closure_in_progress'
  | 'trek_missing'
  | 'last_administrator'
  | 'own_role'
  | 'account_in_use'
  | 'sos_outside_trek'
  | 'already_saved'
  | 'file_damaged'
  | 'file_needs_password'
  | 'file_too_large'
  | 'file_type_unsupported'
  | 'gpx_invalid'
  | 'gpx_too_large';

/** An expected failure. The app converts `code` and `details` to user-facing text. */
export const AppError = CodedError<ErrorCode>;
// eslint-disable-next-line @typescript-eslint/no-redeclare -- The instance type of the constructor above.
export type AppError = CodedError<ErrorCode>;

export function isAppError(error: unknown): error is AppError {
  return error instanceof AppError;
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return isAppError(error) && codes.includes(error.code);
}
