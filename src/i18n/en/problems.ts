import { LIMITS } from '../../../domain/fields';

export const problems = {
  required: 'This can’t be empty.',
  tooLong: 'Too long. Shorten it to save.',
  kanaOnly: 'Use hiragana or katakana only.',
  tooManyChips: `Up to ${LIMITS.chips} entries. Remove some to save.`,
  chipTooLong: `Each entry can have up to ${LIMITS.chip} characters.`,
  invalidDate: 'Choose a valid date.',
  invalidEmail: 'Enter an email address, like name@example.com.',
  invalidCode: 'Enter the six digits from the email.',
  invalid: 'Check this entry.',
};
