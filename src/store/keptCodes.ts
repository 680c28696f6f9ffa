import { z } from 'zod';
import { daySchema, idSchema } from '../../domain/fields';
import type { ShareCode } from '../../domain/shareCode';
import { shareIdSchema } from '../../domain/wire/profile';
import { failureKind } from '../api/failure';
import type { Codes, Found } from './codes';
import type { Watchable } from './storage/document';
import type { Shelf } from './storage/shelf';
import type { Tonight } from './tonight';

const keptCodeSchema = z.object({
  shareId: shareIdSchema,
  kind: z.enum(['profile', 'shop']).optional(),
  /** When it was scanned or typed, and where the user was checked in. */
  night: daySchema,
  shopId: idSchema.optional(),
  status: z.enum(['waiting', 'ready', 'notFound']),
  /** Whose it turned out to be. */
  name: z.string().optional(),
});
export type KeptCode = z.infer<typeof keptCodeSchema>;

/** Codes taken with no signal. They are looked up when it returns, but only the user adds them. */
export interface KeptCodes extends Watchable<{ codes: KeptCode[] }> {
  /** A code that is kept already holds on to its first night and shop. */
  keep(code: ShareCode): Promise<void>;
  drop(shareId: string): Promise<void>;
  hasWaiting(): boolean;
  lookUpWaiting(): Promise<void>;
}

interface Needs {
  shelf: Shelf;
  tonight: Tonight;
  lookUp: Codes['lookUp'];
}

function outcomeOf(found: Found): Partial<KeptCode> {
  if (found.kind === 'profile')
    return { status: 'ready', kind: 'profile', name: found.profile.nickname };
  if (found.kind === 'shop') return { status: 'ready', kind: 'shop', name: found.shop.name };
  return { status: found.kind === 'nothing' ? 'notFound' : 'ready' };
}

/** Too many wrong IDs is no fault of the sync's. The codes wait for a later one. */
function unlessRateLimited(error: unknown): undefined {
  if (failureKind(error) !== 'rateLimited') throw error;
}

export async function openKeptCodes({ shelf, tonight, lookUp }: Needs): Promise<KeptCodes> {
  const schema = z.object({ codes: z.array(keptCodeSchema) });
  const { update, ...state } = await shelf.document('keptCodes', schema, { codes: [] });
  const waiting = (): KeptCode[] =>
    state.getState().codes.filter(({ status }) => status === 'waiting');

  async function change(plan: (codes: KeptCode[]) => KeptCode[]): Promise<void> {
    await update(({ codes }) => ({ codes: plan(codes) }));
  }

  return {
    ...state,
    keep: ({ shareId, kind }) =>
      change((codes) =>
        codes.some((kept) => kept.shareId === shareId)
          ? codes
          : [{ shareId, kind, ...tonight.getState(), status: 'waiting' }, ...codes],
      ),
    drop: (shareId) => change((codes) => codes.filter((kept) => kept.shareId !== shareId)),
    hasWaiting: () => waiting().length > 0,
    async lookUpWaiting() {
      for (const code of waiting()) {
        const outcome = await lookUp(code).then(outcomeOf, unlessRateLimited);
        if (!outcome) return;
        await change((codes) =>
          codes.map((kept) => (kept.shareId === code.shareId ? { ...kept, ...outcome } : kept)),
        );
      }
    },
  };
}
