import { LIMITS } from '../../../domain/fields';
import type { Strings } from '../en';

export const problems: Strings['problems'] = {
  required: '入力してください。',
  tooLong: '文字数が上限を超えています。',
  kanaOnly: 'ひらがなかカタカナで入力してください。',
  tooManyChips: `登録できるのは${LIMITS.chips}個までです。いくつか減らしてください。`,
  chipTooLong: `1つあたり${LIMITS.chip}文字以内で入力してください。`,
  invalidDate: '正しい日付を選んでください。',
  invalidEmail: 'メールアドレスを正しく入力してください。',
  invalidCode: 'メールに届いた6桁の数字を入力してください。',
  invalid: '入力内容を確認してください。',
};
