import { CodedError } from '../errors';
import { REQUEST_TIMEOUT_MS } from '../timeout';
import { getFirebaseSettings } from './firebase';

interface CallableBody {
  result?: unknown;
  error?: { status: string; details?: unknown };
}

/** Converts a function's error body. A body without a code came from the network or the platform. */
export function parseErrorBody(body: unknown): CodedError {
  const { code = 'unreachable', details } = (body ?? {}) as Partial<CodedError>;
  return new CodedError(code, details);
}

/**
 * Uses the documented callable protocol instead of `httpsCallable`, which cannot abort a request.
 * Android runs five requests per host at a time, so abandoned ones would block urgent requests.
 */
async function postJson(url: string, body: unknown, headers: Record<string, string>) {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
      signal: abortController.signal,
    });
    return { status: response.status, body: (await response.json().catch(() => ({}))) as CallableBody };
  } catch {
    throw new CodedError('unreachable');
  } finally {
    clearTimeout(timer);
  }
}

export async function invokeCallable(
  name: string,
  data: unknown,
  headers: Record<string, string>,
): Promise<unknown> {
  const { status, body } = await postJson(`${getFirebaseSettings().functionsUrl}/${name}`, { data }, headers);
  if (body.result) return body.result;
  if (body.error?.details) throw parseErrorBody(body.error.details);
  if (body.error?.status === 'UNAUTHENTICATED') throw new CodedError('unauthenticated');
  // Google's front end answers for a function that is missing or is not public.
  if (status === 403 || status === 404)
    throw new CodedError('not_configured', { field: `the function ${name}`, reason: 'not public' });
  throw new CodedError('unreachable');
}
