/** A document or task that the server could not process. It is recorded and logged once. */
export interface Fault {
  id: string;
  /** The document's path, such as `bookings/K7M49XRT`. */
  path: string;
  errorName: string;
  createdAt: number;
  expiresAt: number;
}
