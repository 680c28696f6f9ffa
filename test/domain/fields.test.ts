import { expect, test } from 'vitest';
import { friendInputSchema } from '../../domain/fields';
import { parseQr, parseTypedId } from '../../domain/shareCode';
import { friendInput } from '../support/phone';

const problemOf = (values: object) =>
  friendInputSchema.safeParse(friendInput(values)).error?.issues[0].message;
const chips = (count: number) => Array.from({ length: count }, (_, index) => `酒${index}`);

test.each([
  { reading: 'さかばえーびーしー' },
  { reading: 'ジョン・スミス' },
  { reading: 'ﾔﾏﾀﾞ　みすゞ' },
  { nickname: '𠮷'.repeat(40) },
  { drinks: chips(20) },
  { birthday: { month: 2, day: 29 } },
  { birthday: { month: 2, day: 29, year: 1996 } },
])('a friend may have %j', (values) => {
  expect(friendInputSchema.parse(friendInput(values))).toMatchObject(values);
});

test.each([
  ['kanaOnly', { reading: '山田' }],
  ['kanaOnly', { reading: 'bob' }],
  ['required', { nickname: ' 　' }],
  ['tooLong', { nickname: '𠮷'.repeat(41) }],
  ['tooLong', { memo: 'あ'.repeat(2001) }],
  ['tooManyChips', { drinks: chips(21) }],
  ['chipTooLong', { drinks: ['あ'.repeat(31)] }],
  ['invalidDate', { birthday: { month: 2, day: 30 } }],
  ['invalidDate', { birthday: { month: 2, day: 29, year: 1997 } }],
])('a friend is refused as %s (case %#)', (problem, values) => {
  expect(problemOf(values)).toBe(problem);
});

test('pasted NULs and broken surrogates are dropped, and whole emoji stay', () => {
  expect(friendInputSchema.parse(friendInput({ memo: 'a\0b\ud83c🍺c\udf7a' })).memo).toBe('ab🍺c');
});

test.each(['k7qm-3xwd', 'Ｋ７ＱＭ　３ＸＷＤ', 'ｋ７ｑｍー３ｘｗｄ', ' app:profile:K7QM3XWD\n'])(
  'the typed ID %j is K7QM3XWD',
  (typed) => {
    expect(parseTypedId(typed)).toBe('K7QM3XWD');
  },
);

test('a typed 0 or 1 is read as O or I', () => {
  expect(parseTypedId('01QM3XWD')).toBe('OIQM3XWD');
});

test.each(['https://example.com', 'WIFI:S:bar;T:WPA;P:x;;', 'K7QM3XWD', 'app:staff:K7QM3XWD'])(
  'the QR %s is not ours',
  (text) => {
    expect(parseQr(text)).toBeUndefined();
  },
);
