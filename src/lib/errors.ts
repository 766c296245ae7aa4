export interface ErrorDetails {
  /** The input path or setting name that was rejected. */
  field?: string;
  /** A validation message or a more specific reason code. */
  reason?: string;
  count?: number;
  amount?: number;
  /** The ID of the rejected list item. */
  itemId?: string;
  retryAfterMs?: number;
}

/** An expected failure, identified by `code`. */
export class CodedError<Code extends string = string> extends Error {
  override readonly name = 'CodedError';

  constructor(
    readonly code: Code,
    readonly details: ErrorDetails = {},
  ) {
    super(`${code} ${JSON.stringify(details)}`);
  }
}
