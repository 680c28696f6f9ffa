import type { z } from 'zod';
import { ApiFailure, type FailureKind } from '../../src/api/failure';
import type { Account, Memory } from './memory';

export const FAULTS = ['timeout', 'notFound', 'unauthorized'] as const;
export type Fault = (typeof FAULTS)[number];

/** Runs the work of a call as the network would: on copies, and through the switches. */
export interface Calls {
  token: string;
  asGuest<T>(work: () => T): Promise<T>;
  asUser<T>(work: (me: Account) => T): Promise<T>;
  /** A look-up of an ID, which gives 404 if `work` finds nothing. */
  lookUp<T>(work: (me: Account) => T | undefined): Promise<T>;
}

export function fail(kind: FailureKind, code?: string): never {
  throw new ApiFailure(kind, code);
}

export function accept<T>(schema: z.ZodType<T>, input: unknown): T {
  return schema.safeParse(input).data ?? fail('refused', 'invalid_request');
}

export function createCalls(memory: Memory, fault: () => Fault | undefined, token: string): Calls {
  const asGuest: Calls['asGuest'] = async (work) =>
    fault() === 'timeout' ? fail('offline') : structuredClone(work());

  const asUser: Calls['asUser'] = (work) =>
    asGuest(() => {
      const me = fault() === 'unauthorized' ? undefined : memory.sessions.get(token);
      return work(me ?? fail('unauthorized', 'unauthorized'));
    });

  const lookUp: Calls['lookUp'] = (work) =>
    asUser(
      (me) => (fault() === 'notFound' ? undefined : work(me)) ?? fail('notFound', 'not_found'),
    );

  return { token, asGuest, asUser, lookUp };
}
