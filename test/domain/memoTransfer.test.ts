import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readHiddenMemos, takeHiddenMemo } from '../../domain/hiddenMemo';
import { sealMemos, unsealMemos } from '../../domain/memoTransfer';

const memo = (id: string, text: string, revision = 1, absorbs = {}) => ({
  id,
  text,
  revision,
  absorbs,
});
const parcel = { userId: 'me', memos: [memo('a', '借りた3000円 owes me 🍺')] };

describe('sealed memos', () => {
  const { text, key } = sealMemos(parcel, randomBytes);

  test('open to what was sealed, whatever it says', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'binary' })), (texts) => {
        const sent = { userId: 'me', memos: texts.map((words, index) => memo(`${index}`, words)) };
        const sealed = sealMemos(sent, randomBytes);
        expect(unsealMemos(sealed.text, sealed.key)).toEqual({ parcel: sent });
      }),
      { seed: 1 },
    );
  });

  test('hold neither the words nor the key, and differ each time', () => {
    expect(Buffer.from(text.split(':')[2]!, 'base64').includes('owes me')).toBe(false);
    expect(key).toMatch(/^(\w{4} ){4}\w{4}$/);
    expect(text).not.toContain(key.replaceAll(' ', ''));
    expect(sealMemos(parcel, randomBytes).key).not.toBe(key);
  });

  test('survive being wrapped and quoted in a mail', () => {
    const mail = `Here they are:\r\n> ${text.replace(/.{30}/g, '$&\r\n> ')}\r\nSent from my phone`;
    expect(unsealMemos(mail, key)).toEqual({ parcel });
  });

  test('from the first release still open, with the key typed carelessly', () => {
    const sealed =
      'najimi-memos:1:mZoOadvRYJtr/R3L9e0AszAjfrFQisftV2xIYjx+3kR3m9zm2t+n0Rb5htN5rTg9YrUvMQA9PVvDhmQdBMhguiDEgsNG5VcSpXOSAoFErZM7t+aWM2JxPZJA/cALfYPLulbmMzypGviinjrYBa+iMSlQNWnubuvI39HegVoZg80PCfWF525vcVUjBYmZ:end';
    expect(unsealMemos(sealed, 'Ａ３ＶＰ-5o6x-lx3l-prnb-yma4')).toEqual({ parcel });
  });

  test.each([
    ['notMemos', 'a shopping list', key],
    ['cutShort', text.slice(0, -20), key],
    ['newerVersion', text.replace(':1:', ':2:'), key],
    ['invalidKey', text, key.slice(1)],
    ['wrongKey', text, sealMemos(parcel, randomBytes).key],
    ['wrongKey', text.slice(0, 60) + (text[60] === 'A' ? 'B' : 'A') + text.slice(61), key],
  ])('name the problem: %s', (problem, pasted, typed) => {
    expect(unsealMemos(pasted, typed)).toEqual({ problem });
  });
});

describe('a memo from another phone', () => {
  test.each([
    ['mine', 'theirs', 'mine\ntheirs'],
    ['mine', 'mine and more', 'mine and more'],
    ['', 'theirs', 'theirs'],
    ['mine', '', 'mine'],
  ])('“%s” and “%s” make “%s”, once', (ours, theirs, expected) => {
    const taken = takeHiddenMemo(memo('a', theirs), memo('a', ours));
    expect(taken?.text).toBe(expected);
    expect(takeHiddenMemo(memo('a', theirs), taken)).toBeUndefined();
  });

  test('doesn’t hide what this phone added to a record that was merged there', () => {
    const source = takeHiddenMemo(memo('x', 'old'), memo('x', 'old, and new here'))!;
    const target = memo('y', 'rewritten there', 1, { x: 1 });
    expect(readHiddenMemos([target, source])).toBe('rewritten there\nold, and new here');
  });
});
