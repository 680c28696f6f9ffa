import { expect, test } from 'vitest';
import { addChips, isPastedList, suggestChips, unionChips } from '../../domain/chips';

test('pasting a list makes a chip of each entry', () => {
  expect(addChips([], 'ビール、焼酎,ワイン')).toEqual(['ビール', '焼酎', 'ワイン']);
  expect(addChips([], ' 梅酒，\r\n\n泡盛\tジン；　')).toEqual(['梅酒', '泡盛', 'ジン']);
});

test('spaces and ・ stay inside a chip', () => {
  expect(addChips([], 'red wine, ジン・トニック')).toEqual(['red wine', 'ジン・トニック']);
});

test.each(['びーる', 'ﾋﾞｰﾙ', ' ビール ', '、', ''])('%j beside ビール adds none', (typed) => {
  expect(addChips(['ビール'], typed)).toEqual(['ビール']);
});

test('a union keeps the order and the first spelling', () => {
  expect(unionChips(['ビール', 'IPA'], ['ｉｐａ', 'びーる', '焼酎'])).toEqual([
    'ビール',
    'IPA',
    '焼酎',
  ]);
});

test('nothing is cut to fit a limit', () => {
  const fifteen = (prefix) => Array.from({ length: 15 }, (_, n) => `${prefix}${n}`);
  expect(unionChips(fifteen('a'), fifteen('b'))).toHaveLength(30);
  expect(addChips([], 'あ'.repeat(31))).toEqual(['あ'.repeat(31)]);
});

test('suggestions leave out what is chosen and narrow as I type', () => {
  const usual = ['ビール', 'ハイボール', '日本酒'];
  expect(suggestChips(usual, ['びーる'], '')).toEqual(['ハイボール', '日本酒']);
  expect(suggestChips(usual, [], 'はい')).toEqual(['ハイボール']);
});

test('a pasted list becomes chips at once, but one being typed is left alone', () => {
  expect(isPastedList('', 'ビール、焼酎,ワイン')).toBe(true);
  expect(isPastedList('びーる', 'びーる、')).toBe(false);
  expect(isPastedList('びーる、しょ', 'ビール、焼酎お湯割り')).toBe(false);
  expect(isPastedList('びーるしょうちゅう', 'びーる、しょうちゅう')).toBe(false);
});
