import { createHash, createHmac } from 'node:crypto';

/** A token has 256 random bits, so its hash needs no key. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function hashWithKey(key: string, text: string): string {
  return createHmac('sha256', key).update(text).digest('hex');
}
