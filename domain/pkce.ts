import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

const VERIFIER_BYTES = 32;

export function newVerifier(randomBytes: (count: number) => Uint8Array): string {
  return base64urlnopad.encode(randomBytes(VERIFIER_BYTES));
}

/** RFC 7636's S256. */
export function challengeOf(verifier: string): string {
  return base64urlnopad.encode(sha256(utf8ToBytes(verifier)));
}
