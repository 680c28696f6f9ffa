import { z } from 'zod';
import { LANGUAGES } from '../../domain/language';
import type { Storage } from '../device/storage';
import type { Document } from './storage/document';
import { openShelf } from './storage/shelf';

/** The owner, in storage, of what belongs to no account. */
export const THIS_PHONE = 'phone';

const settingsSchema = z.object({
  /** Overrides the phone's language. */
  language: z.enum(LANGUAGES).optional(),
  lastSignInMethod: z.string().optional(),
});
export type Settings = Document<z.infer<typeof settingsSchema>>;

export function openSettings(storage: Storage, keys: readonly string[]): Promise<Settings> {
  return openShelf(storage, keys, THIS_PHONE).document('settings', settingsSchema, {});
}
