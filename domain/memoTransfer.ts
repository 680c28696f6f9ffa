import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, concatBytes, utf8ToBytes, type Cipher } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base32crockford, base64nopad } from '@scure/base';
import { z } from 'zod';
import { hiddenMemoSchema } from './hiddenMemo';

// Hidden memos move between phones as one sealed text, `najimi-memos:1:<base64>:end`. Its key is
// generated, with 100 bits of entropy, so no slow password hash is needed to make guessing hopeless.

const LABEL = 'najimi-memos';
const VERSION = 1;
const NONCE_BYTES = 24;
const KEY_LENGTH = 20;
const KEY = new RegExp(`^[0-9A-HJKMNP-TV-Z]{${KEY_LENGTH}}$`);
const SEALED = new RegExp(`${LABEL}:(\\d+):([A-Za-z0-9+/]*)(:end)?`);

const parcelSchema = z.object({ userId: z.string(), memos: z.array(hiddenMemoSchema) });
/** One account's hidden memos. */
export type MemoParcel = z.infer<typeof parcelSchema>;

export interface SealedMemos {
  text: string;
  /** In groups of four, to be typed on the other phone. It never travels with the text. */
  key: string;
}

export type UnsealProblem = 'notMemos' | 'cutShort' | 'newerVersion' | 'invalidKey' | 'wrongKey';

function cipherOf(key: string, nonce: Uint8Array): Cipher {
  const purpose = utf8ToBytes(`${LABEL}:${VERSION}`);
  return xchacha20poly1305(hkdf(sha256, utf8ToBytes(key), nonce, purpose, 32), nonce);
}

/** Forgives case, width, spaces, hyphens, O for 0, and I or L for 1. */
function normalizeKey(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}

export function sealMemos(
  parcel: MemoParcel,
  randomBytes: (count: number) => Uint8Array,
): SealedMemos {
  const key = base32crockford.encode(randomBytes(KEY_LENGTH)).slice(0, KEY_LENGTH);
  const nonce = randomBytes(NONCE_BYTES);
  const encrypted = cipherOf(key, nonce).encrypt(utf8ToBytes(JSON.stringify(parcel)));
  return {
    text: `${LABEL}:${VERSION}:${base64nopad.encode(concatBytes(nonce, encrypted))}:end`,
    key: key.replace(/.{4}(?=.)/g, '$& '),
  };
}

/** The text may have come by mail or chat, with line breaks in it and other words around it. */
export function unsealMemos(
  pasted: string,
  typedKey: string,
): { parcel: MemoParcel } | { problem: UnsealProblem } {
  const [, version, body = '', end] = SEALED.exec(pasted.replace(/[\s>]/g, '')) ?? [];
  if (!version) return { problem: 'notMemos' };
  if (Number(version) > VERSION) return { problem: 'newerVersion' };
  if (!end) return { problem: 'cutShort' };
  const key = normalizeKey(typedKey);
  if (!KEY.test(key)) return { problem: 'invalidKey' };

  try {
    const bytes = base64nopad.decode(body);
    const plain = cipherOf(key, bytes.slice(0, NONCE_BYTES)).decrypt(bytes.slice(NONCE_BYTES));
    return { parcel: parcelSchema.parse(JSON.parse(bytesToUtf8(plain))) };
  } catch {
    // The cipher can't tell a wrong key from an altered text.
    return { problem: 'wrongKey' };
  }
}
