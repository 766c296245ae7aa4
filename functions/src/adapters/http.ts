import type { z } from 'zod';
import { ServiceError } from '../common/ServiceError';

const REQUEST_TIMEOUT_MS = 8000;

type Service = ServiceError['service'];

export interface HttpResponse {
  status: number;
  body: string;
}

export async function sendRequest(
  service: Service,
  url: URL | string,
  init?: RequestInit,
): Promise<HttpResponse> {
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    return { status: response.status, body: await response.text() };
  } catch {
    // The original error is dropped because it can contain the URL, which can contain credentials.
    throw new ServiceError(service, `connection failed or exceeded the ${REQUEST_TIMEOUT_MS} ms timeout`);
  }
}

export function parseJsonResponse<Output>(
  service: Service,
  response: HttpResponse,
  schema: z.ZodType<Output>,
): Output {
  if (response.status !== 200)
    throw new ServiceError(service, `expected HTTP 200, received ${response.status}`);
  try {
    return schema.parse(JSON.parse(response.body));
  } catch {
    throw new ServiceError(service, 'response body does not match the expected schema');
  }
}
