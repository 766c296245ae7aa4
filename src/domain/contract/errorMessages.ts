import {
  type ChangeRestriction,
  INVITATION_REFUSALS,
  type InvitationRefusal,
  RESTRICTION_MESSAGES,
} from '@/domain/booking';
import { AppError, type ErrorCode, isAppError } from '@/domain/common/errors';
import { formatRupees } from '@/domain/common/money';
import { formatCount } from '@/domain/common/text';
import { formatDuration, MINUTE_MS } from '@/domain/common/time';
import { WAITLIST_REFUSALS, type WaitlistRefusal } from '@/domain/trail';

type ErrorDetails = AppError['details'];

function describeRateLimit({ reason, retryAfterMs = 0 }: ErrorDetails): string {
  if (reason === 'sms') return 'We cannot send more text messages today. Use your e-mail address instead.';
  return `Too many tries. Try again in ${formatDuration(Math.ceil(retryAfterMs / MINUTE_MS) * MINUTE_MS)}.`;
}

const MESSAGES: Record<ErrorCode, string | ((details: ErrorDetails) => string)> = {
  unauthenticated: 'Sign in to continue.',
  account_deleted: 'This account has been deleted.',
  forbidden: 'Your account is not allowed to do this.',
  invalid_input: ({ reason }) => reason ?? 'Check what you entered and try again.',
  not_found: ({ field }) => (field === 'bookings' ? 'No booking has that ID.' : 'We could not find that.'),
  busy: 'A lot is happening at once. Try again in a moment.',
  not_configured: ({ field, reason }) =>
    `Shola Pass is not fully set up. Tell the trail office that ${field} is ${reason}.`,
  update_required: 'Update Shola Pass to do this. Your saved tickets and SOS still work.',
  sos_outside_trek: 'SOS works only during the trek on your ticket. In any emergency, call 112.',
  already_saved: ({ reason }) => `${reason} is already saved in your profile.`,
  record_damaged: 'This record cannot be read. The trail office has been told.',
  unreachable: 'Could not reach Shola Pass. Check your connection and try again.',
  internal: 'Something went wrong. Please try again.',
  rate_limited: describeRateLimit,
  code_rejected: (details) =>
    details.retryAfterMs ? `Code not accepted. ${describeRateLimit(details)}` : 'Code not accepted',
  sms_unavailable: 'Codes cannot be sent by text message here. Use your e-mail address instead.',
  delivery_failed: 'The code could not be sent. Check what you entered, or try another number or address.',
  slot_closed: 'That slot is closed.',
  slot_started: 'That slot has already started.',
  slot_outside_window: 'Slots open only for the next 30 days.',
  slot_exists: 'That date already has a slot at this time.',
  insufficient_capacity: ({ count = 0 }) =>
    count > 0 ? `Only ${formatCount(count, 'place')} left` : 'No places left in this slot',
  quota_below_usage: ({ count }) => `The quota cannot be lower than the ${count} already booked or held.`,
  capacity_available: 'This slot has room now. Tap it to book.',
  slot_in_use: 'This slot has bookings, holds or a waiting list, so it cannot be deleted.',
  hold_limit:
    'Places are short on this date, and you have used today’s 45 minutes of holding them without paying. Choose another date, or try tomorrow.',
  waitlist_refused: ({ reason }) => WAITLIST_REFUSALS[reason as WaitlistRefusal],
  storage_full: 'This account has too many ID files. Those that are not in use are deleted after 30 days.',
  hold_expired: 'Your hold has ended. Hold the places again to continue.',
  already_paid: 'This booking is already paid. Its ticket is in Trips.',
  party_invalid: 'The passengers do not match the places held. Check the Passengers step.',
  id_document_missing: 'An ID file is missing. Upload it again.',
  declarations_invalid: 'The declarations are not complete.',
  form_outdated: 'The declaration form has just changed. Review the changes and accept again.',
  declarations_locked: ({ reason }) =>
    reason === 'self_declared'
      ? 'This person has answered for themselves, so only they can change it.'
      : 'Health answers can be changed only before entry.',
  answers_changed: 'These answers were changed on another phone, so yours were not saved.',
  form_unchanged: 'Nothing has changed, so there is nothing to publish.',
  invitation_refused: ({ reason }) => INVITATION_REFUSALS[reason as InvitationRefusal],
  fare_changed: ({ amount = 0 }) => `The fare has changed. The amount to pay is now ${formatRupees(amount)}.`,
  payment_unavailable: 'The payment service is not answering. Try again in a moment.',
  payment_in_progress: 'Another payment is still being checked. Try again when it has finished.',
  signature_invalid: 'The payment could not be confirmed.',
  change_not_allowed: ({ reason }) => RESTRICTION_MESSAGES[reason as ChangeRestriction],
  refund_changed: ({ amount = 0 }) =>
    `The refund is now ${formatRupees(amount)}. Confirm again if you still want to go ahead.`,
  edit_conflict: 'Someone else changed this while you were working on it.',
  notice_ended: 'This notice has already ended.',
  report_outside_trek: 'Animals can be reported on the day of your trek.',
  report_handled: 'Another administrator has already dealt with this report.',
  notice_has_closed_dates: 'This notice belongs to a closed date. Reopen the date in Slots to end it.',
  date_already_closed: 'That is already closed.',
  closure_in_progress: 'Bookings on this date are still being refunded. Try again in a minute.',
  trek_missing: 'Add the trek details first.',
  last_administrator: 'The last administrator cannot be removed. Add another one first.',
  own_role: 'Ask another administrator to take your role away.',
  account_in_use: ({ reason }) => {
    if (reason === 'refund')
      return 'A refund to you is still on its way. You can delete your account once it is done.';
    if (reason === 'on_trail') return 'Your group is on the trail. Try again once everyone is back.';
    if (reason === 'hold') return 'You have an unfinished booking. Discard it, or wait until its hold ends.';
    return 'You have an upcoming booking. You can delete your account after the trek, or once it is cancelled.';
  },
  file_damaged:
    'That file is damaged or incomplete, so staff could not open it. Choose another, or take a photo of the ID.',
  file_needs_password:
    'That PDF needs a password, so staff could not open it. Open it and upload a screenshot, or take a photo of the ID.',
  file_too_large: 'That file is larger than 5 MB. Choose a smaller file, or take a photo of the ID.',
  file_type_unsupported:
    'That file is not a JPEG photo or a PDF. Choose another file, or take a photo of the ID.',
  gpx_invalid: ({ reason }) => `That file could not be used. ${reason}`,
  gpx_too_large:
    'That file is too large. Use a GPX file of one trail, up to 10 MB, 200 pieces and 50 waypoints.',
};

export function getErrorMessage(error: unknown): string {
  const { code, details } = isAppError(error) ? error : new AppError('internal');
  // A newer server may return a code that this version of the app does not know.
  const message = MESSAGES[code in MESSAGES ? code : 'internal'];
  return typeof message === 'string' ? message : message(details);
}
