import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits, safe in a URL or a header. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** What the database keeps in place of a token, a code or an address. */
export function hashOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
