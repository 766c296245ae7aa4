import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

export function computeSha256(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex');
}

export function computeHmac(secret: string, data: string | Buffer): string {
  return createHmac('sha256', secret).update(data).digest('hex');
}

/** Hashes both values first, because timingSafeEqual requires equal lengths. */
export function isEqualInConstantTime(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(computeSha256(first)), Buffer.from(computeSha256(second)));
}
