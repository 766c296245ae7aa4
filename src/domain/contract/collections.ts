import type { AuditEntry, User } from '@/domain/account/user';
import type { PersonalAlert, ReadMarks } from '@/domain/alert/notification';
import type { Booking } from '@/domain/booking/booking';
import type { Declaration } from '@/domain/declaration/declaration';
import type { DeclarationForm } from '@/domain/declaration/declarationForm';
import type { RosterEntry } from '@/domain/gate/roster';
import type { Acknowledgement, Notice } from '@/domain/notice/notice';
import type { Passenger } from '@/domain/party/passenger';
import type { Vehicle } from '@/domain/party/vehicle';
import type { Refund } from '@/domain/payment/payment';
import type { LocationPing, SosEvent } from '@/domain/sos/sos';
import type { Schedule, Slot } from '@/domain/trail/slot';
import type { Trek } from '@/domain/trail/trek';
import type { Weather } from '@/domain/trail/weather';

/** The document type of each Firestore collection that the app reads. */
export interface AppCollections {
  users: User;
  treks: Trek;
  schedules: Schedule;
  slots: Slot;
  weather: Weather;
  passengers: Passenger & { userId: string; saved: true };
  vehicles: Vehicle & { userId: string };
  bookings: Booking;
  refunds: Refund;
  declarationForms: DeclarationForm;
  declarations: Declaration;
  notices: Notice;
  noticeRevisions: Notice;
  alerts: PersonalAlert;
  readMarks: ReadMarks;
  acknowledgements: Acknowledgement;
  roster: RosterEntry;
  sosEvents: SosEvent;
  pings: LocationPing;
  auditLog: AuditEntry;
}

type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';

/** A query as data, so that a test can compare every query with `firestore.indexes.json`. */
export interface QuerySpec<Name extends string = string, Field extends string = string> {
  collection: Name;
  filters?: [field: Field, operator: FilterOperator, value: unknown][];
  orderBy?: [field: Field, direction: 'asc' | 'desc'];
  limit?: number;
}
