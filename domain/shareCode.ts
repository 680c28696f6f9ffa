export const SHARE_ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const SHARE_ID_LENGTH = 8;
export const SHARE_ID = new RegExp(`^[${SHARE_ID_ALPHABET}]{${SHARE_ID_LENGTH}}$`);
export const SHOP_SHARE_DAYS = 30;

export type ShareKind = 'profile' | 'shop';

export interface ShareCode {
  shareId: string;
  /** Unknown for a typed ID: profiles and shops share one namespace. */
  kind?: ShareKind;
}

export function qrText(kind: ShareKind, shareId: string): string {
  return `app:${kind}:${shareId}`;
}

export function parseQr(text: string): ShareCode | undefined {
  const [, kind, shareId = ''] = /^app:(\w+):(.*)$/.exec(text.trim()) ?? [];
  const known = kind === 'profile' || kind === 'shop';
  return known && SHARE_ID.test(shareId) ? { kind, shareId } : undefined;
}

/** Forgives case, width, spaces, hyphens, 0 for O, 1 for I, and a pasted QR text. */
export function parseTypedId(typed: string): string | undefined {
  const shareId = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\-‐-―−ー]/g, '')
    .replace(/^APP:(PROFILE|SHOP):/, '')
    .replaceAll('0', 'O')
    .replaceAll('1', 'I');
  return SHARE_ID.test(shareId) ? shareId : undefined;
}

/** In two halves, to be read out across a counter. */
export function formatShareId(shareId: string): string {
  const half = SHARE_ID_LENGTH / 2;
  return `${shareId.slice(0, half)} ${shareId.slice(half)}`;
}
