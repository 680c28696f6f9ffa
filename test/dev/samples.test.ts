import { expect, test } from 'vitest';
import { SIZES, sampleAccount } from '../../dev/samples/account';
import { checkRecord } from '../../domain/checkRecord';
import { indexRow } from '../../domain/kana';
import { KINDS } from '../../domain/records';

const heavy = sampleAccount(SIZES.heavy);

test('every sample record is stored just as it was generated', () => {
  for (const kind of KINDS) {
    for (const record of heavy[kind]) expect(checkRecord(kind, record)).toEqual({ record });
  }
});

test('a seed always gives the same account, and another seed shares no id with it', () => {
  expect(sampleAccount(SIZES.heavy)).toEqual(heavy);
  const other = sampleAccount(SIZES.heavy, 2);
  const ids = KINDS.flatMap((kind) => [...heavy[kind], ...other[kind]].map(({ id }) => id));
  expect(new Set(ids).size).toBe(ids.length);
});

test('sample friends fill every section of the index, and each has been met', () => {
  const rows = heavy.friends.map(({ reading, nickname }) => indexRow(reading || nickname));
  expect(new Set(rows).size).toBe(11);
  expect(new Set(heavy.encounters.map(({ friendId }) => friendId)).size).toBe(500);
});
