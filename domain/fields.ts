import { z } from 'zod';
import { isReading } from './kana';
import { cleanText, textLength } from './text';

/** In code points, after trimming; `chips` is the number of entries in one list. */
export const LIMITS = {
  nickname: 40,
  reading: 100,
  appearance: 200,
  chips: 20,
  chip: 30,
  memo: 2000,
  shopName: 100,
  address: 200,
  phone: 30,
  role: 40,
  placeId: 100,
} as const;

/** The schemas' messages. They are keys, which the app words in the user's language. */
export const FIELD_PROBLEMS = [
  'required',
  'tooLong',
  'kanaOnly',
  'tooManyChips',
  'chipTooLong',
  'invalidDate',
  'invalidEmail',
  'invalidCode',
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

export const EARLIEST_BIRTH_YEAR = 1900;
const A_LEAP_YEAR = 2000;

/** `month` counts from 1. Without a year, February has 29 days. */
export function daysInMonth(month: number, year: number = A_LEAP_YEAR): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function text(limit: number, problem: FieldProblem = 'tooLong'): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .refine((value) => value.length <= limit || textLength(value) <= limit, problem);
}

/** Left out and `null` mean the same. */
export function optional<T extends z.ZodType>(
  schema: T,
): z.ZodOptional<z.ZodType<z.output<T> | undefined, z.input<T> | null>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

export const idSchema = z.guid().toLowerCase();

const CANONICAL_INSTANT = /\.\d{3}Z$/;

/** Always UTC with milliseconds once parsed, so that text order is time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'invalidDate' })
  .overwrite((value) => (CANONICAL_INSTANT.test(value) ? value : new Date(value).toISOString()))
  .regex(/^[1-8]/, 'invalidDate');

/** A calendar day, `YYYY-MM-DD`, in no time zone. */
export const daySchema = z.iso.date('invalidDate');

export const readingSchema = text(LIMITS.reading).refine(isReading, 'kanaOnly');
export const memoSchema = text(LIMITS.memo);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

const chipsSchema = z
  .array(text(LIMITS.chip, 'chipTooLong').min(1, 'required'))
  .max(LIMITS.chips, 'tooManyChips');

export const birthdaySchema = z
  .object({
    month: z.int().min(1).max(12),
    day: z.int().min(1).max(31),
    year: optional(z.int().min(EARLIEST_BIRTH_YEAR, 'invalidDate').max(9999, 'invalidDate')),
  })
  .refine(({ month, day, year }) => day <= daysInMonth(month, year), 'invalidDate');
export type Birthday = z.infer<typeof birthdaySchema>;

/** What a profile and a friend have in common. */
export const traitsSchema = z.object({
  nickname: text(LIMITS.nickname).min(1, 'required'),
  reading: readingSchema,
  appearance: text(LIMITS.appearance),
  drinks: chipsSchema,
  hobbies: chipsSchema,
  keywords: chipsSchema,
  birthday: optional(birthdaySchema),
});
export type Traits = z.infer<typeof traitsSchema>;
export const traitSchema = traitsSchema.keyof();
export type Trait = keyof Traits;
export const TRAITS: readonly Trait[] = traitSchema.options;
export const CHIP_TRAITS = ['drinks', 'hobbies', 'keywords'] as const;
export type ChipTrait = (typeof CHIP_TRAITS)[number];

/** Any of the traits, each of which may be blank. */
export const someTraitsSchema = traitsSchema.extend({ nickname: text(LIMITS.nickname) }).partial();

export const NO_TRAITS: Traits = {
  nickname: '',
  reading: '',
  appearance: '',
  drinks: [],
  hobbies: [],
  keywords: [],
};

// What the user fills in for each kind of record. Forms and the server check the same rules.

export const friendInputSchema = traitsSchema.extend({ memo: memoSchema });
export type FriendInput = z.infer<typeof friendInputSchema>;

export const shopInputSchema = z.object({
  name: text(LIMITS.shopName).min(1, 'required'),
  reading: readingSchema,
  address: text(LIMITS.address),
  phone: text(LIMITS.phone),
  lat: optional(latitudeSchema),
  lng: optional(longitudeSchema),
  placeId: optional(text(LIMITS.placeId)),
  memo: memoSchema,
});
export type ShopInput = z.infer<typeof shopInputSchema>;

export const staffInputSchema = z.object({
  shopId: idSchema,
  name: text(LIMITS.nickname).min(1, 'required'),
  reading: readingSchema,
  role: text(LIMITS.role),
  memo: memoSchema,
});
export type StaffInput = z.infer<typeof staffInputSchema>;

export const encounterInputSchema = z.object({
  friendId: idSchema,
  shopId: idSchema,
  date: daySchema,
  note: memoSchema,
});
export type EncounterInput = z.infer<typeof encounterInputSchema>;
