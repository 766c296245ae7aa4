import { HOUR_MS, MINUTE_MS } from '@/domain/common/time';

/** A document or task that the server could not process. It is recorded and logged once. */
export interface Fault {
  id: string;
  /** The document's path, such as `bookings/K7M49XRT`. */
  path: string;
  errorName: string;
  createdAt: number;
  expiresAt: number;
}

export type Channel = 'mail' | 'sms' | 'payment' | 'weather';

export const CHANNEL_LABELS: Record<Channel, string> = {
  mail: 'E-mail',
  sms: 'SMS',
  payment: 'Payments',
  weather: 'Weather',
};
export const SAFETY_CHANNELS: readonly Channel[] = ['mail', 'sms'];

/** The result of the latest use of an external service. It exists once the service has been used. */
export interface ChannelStatus {
  id: Channel;
  failure: { since: number; description: string } | null;
}

/** `maxAgeMs` is how long a job may go without a run before it counts as stopped. */
export const JOBS = {
  minuteJobs: { label: 'SOS repeats, overdue groups and holds', maxAgeMs: 5 * MINUTE_MS },
  retryJobs: { label: 'Retries and payment checks', maxAgeMs: 5 * MINUTE_MS },
  dailyJobs: { label: 'New dates and deletions', maxAgeMs: 25 * HOUR_MS },
};
export type JobName = keyof typeof JOBS;

export interface JobRun {
  id: JobName;
  finishedAt: number;
  failedSteps: string[];
}

export function hasJobStopped({ id, finishedAt }: JobRun, now: number): boolean {
  return now - finishedAt > JOBS[id].maxAgeMs;
}
