import { CodedError } from './errors';

const MAX_REPORTS_PER_RUN = 20;
const MAX_FRAME_COUNT = 10;

/** Has no error message, because libraries put input values in their messages. */
export interface ErrorReport {
  event: string;
  errorName: string;
  errorCode: string;
  /** The `line:column` of each stack frame. */
  frames: string[];
}

const reportsByKey = new Map<string, ErrorReport>();
let reportSink: ((key: string, report: ErrorReport) => void) | undefined;

function toIdentifier(value: unknown): string {
  return typeof value === 'string' && /^[A-Za-z_/-]{1,60}$/.test(value) ? value : '';
}

function createReport(event: string, error: unknown): ErrorReport {
  const { name, code, message = '', stack = '' } = Object(error) as Partial<CodedError>;
  const frames = stack.replace(message, '').match(/(?<=:)\d{1,6}:\d{1,8}(?=\)?$)/gm) ?? [];
  return {
    event,
    errorName: toIdentifier(name),
    errorCode: toIdentifier(code),
    frames: frames.slice(0, MAX_FRAME_COUNT),
  };
}

/** Reports each kind of unexpected error once per run of the app. A `CodedError` is an expected outcome. */
export function logError(event: string, error: unknown): void {
  if (error instanceof CodedError) return;
  const report = createReport(event, error);
  const key = [event, report.errorName, report.errorCode].join('.');
  if (reportsByKey.has(key) || reportsByKey.size >= MAX_REPORTS_PER_RUN) return;
  reportsByKey.set(key, report);
  reportSink?.(key, report);
}

/** `sink` also receives the reports that were made before it was set. */
export function setReportSink(sink: NonNullable<typeof reportSink>): void {
  reportSink = sink;
  for (const [key, report] of reportsByKey) sink(key, report);
}

/** Runs `work` without waiting for it. A rejection is logged under `event`. */
export function runDetached(event: string, work: Promise<unknown>): void {
  work.catch((error: unknown) => logError(event, error));
}
