import type { Language } from '../../domain/language';
import type { Mail } from './mailer';

type Wording = (code: string, minutes: number) => Omit<Mail, 'to'>;

/** The code leads the subject, so that it can be read off the notification. */
export const CODE_MAIL: Record<Language, Wording> = {
  en: (code, minutes) => ({
    subject: `${code} is your Najimi sign-in code`,
    text: [
      'Enter this code in Najimi to sign in:',
      code,
      `It works once, within ${minutes} minutes. Don’t share it with anyone.`,
      'If you didn’t ask for it, you can ignore this email.',
    ].join('\n\n'),
  }),
  ja: (code, minutes) => ({
    subject: `${code} なじみのログインコード`,
    text: [
      'なじみアプリで次のコードを入力してください。',
      code,
      `有効期限は${minutes}分で、1回だけ使えます。他の人には教えないでください。`,
      'お心当たりがない場合は、このメールを破棄してください。',
    ].join('\n\n'),
  }),
};
