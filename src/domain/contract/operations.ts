import type { z } from 'zod';
import { ACCOUNT_OPERATIONS, type AccountOutputs } from '@/domain/account';
import { ALERT_OPERATIONS, type AlertOutputs } from '@/domain/alert';
import {
  type Booking,
  BOOKING_OPERATIONS,
  type BookingOutputs,
  COMPANION_OPERATIONS,
  type CompanionOutputs,
} from '@/domain/booking';
import { DECLARATION_OPERATIONS, type DeclarationOutputs } from '@/domain/declaration';
import { GATE_OPERATIONS, type GateOutputs, type RosterEntry } from '@/domain/gate';
import { NOTICE_OPERATIONS, type NoticeOutputs } from '@/domain/notice';
import { OFFICE_OPERATIONS, type OfficeOutputs } from '@/domain/office';
import { PARTY_OPERATIONS } from '@/domain/party';
import { PAYMENT_OPERATIONS } from '@/domain/payment';
import { SOS_OPERATIONS, type SosEvent, type SosOutputs } from '@/domain/sos';
import { SYSTEM_OPERATIONS, type SystemOutputs } from '@/domain/system';
import { TRAIL_OPERATIONS, type TrailOutputs } from '@/domain/trail';

export const OPERATIONS = {
  ...SYSTEM_OPERATIONS,
  ...ALERT_OPERATIONS,
  ...ACCOUNT_OPERATIONS,
  ...PARTY_OPERATIONS,
  ...TRAIL_OPERATIONS,
  ...DECLARATION_OPERATIONS,
  ...PAYMENT_OPERATIONS,
  ...BOOKING_OPERATIONS,
  ...COMPANION_OPERATIONS,
  ...GATE_OPERATIONS,
  ...NOTICE_OPERATIONS,
  ...SOS_OPERATIONS,
  ...OFFICE_OPERATIONS,
};

/** An operation that is not listed has no output. */
type Outputs = SystemOutputs &
  AlertOutputs &
  AccountOutputs &
  TrailOutputs &
  DeclarationOutputs &
  BookingOutputs &
  CompanionOutputs &
  GateOutputs &
  NoticeOutputs &
  OfficeOutputs &
  SosOutputs;

export type OperationName = keyof typeof OPERATIONS;
export type OperationInput<Name extends OperationName> = z.input<(typeof OPERATIONS)[Name]['input']>;
export type ParsedInput<Name extends OperationName> = z.output<(typeof OPERATIONS)[Name]['input']>;
export type OperationOutput<Name extends OperationName> = Name extends keyof Outputs ? Outputs[Name] : void;

/** The output fields that hold stored documents. The app passes them to their stores after every call. */
export interface OutputDocuments {
  booking?: Booking;
  sosEvent?: SosEvent | null;
  rosterEntries?: RosterEntry[];
}
