import type { Booking } from './booking';
import type { Declaration } from './declaration';
import type { DeclarationForm } from './declarationForm';
import type { Acknowledgement, Notice } from './notice';
import type { PersonalAlert, ReadMarks } from './notification';
import type { Passenger } from './passenger';
import type { Refund } from './payment';
import type { RosterEntry } from './roster';
import type { Schedule, Slot } from './slot';
import type { LocationPing, SosEvent } from './sos';
import type { Trek } from './trek';
import type { AuditEntry, User } from './user';
import type { Vehicle } from './vehicle';
import type { Weather } from './weather';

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
