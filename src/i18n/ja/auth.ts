import type { Strings } from '../en';

const TRY_AGAIN = 'ログインできませんでした。もう一度お試しください。';

export const auth: Strings['auth'] = {
  emailHint: 'パスワードは不要です。はじめての方もこのまま登録できます。',
  sendCode: '確認コードを受け取る',
  or: 'または',
  continueWith: (provider) => `${provider}で続ける`,
  lastUsed: '前回使用',
  providersUnknown: 'ほかのログイン方法は、通信できるようになると表示されます。',
  accountDeleted: 'アカウントを削除しました。',
  codeTitle: '確認コードの入力',
  codeSentTo: '6桁のコードを送りました。',
  code: '確認コード',
  codeHint: '有効期限は10分です。届かないときは迷惑メールフォルダもご確認ください。',
  signIn: 'ログイン',
  resend: 'コードを再送する',
  resendIn: (seconds) => `あと${seconds}秒で再送できます`,
  resent: '新しいコードを送りました。',
  refusals: {
    wrong_code: 'コードが違うか、有効期限が切れています。入力し直すか、コードを再送してください。',
    mail_unavailable: 'コードを送れませんでした。しばらくしてからもう一度お試しください。',
    wrong_ticket: TRY_AGAIN,
    provider_unavailable: TRY_AGAIN,
    method_in_use:
      'すでに別のなじみアカウントで使われています。先にその方法でログインして、解除するか、そのアカウントを削除してください。',
    last_method: 'ログイン方法がなくなるため解除できません。先にほかの方法を追加してください。',
    has_email: 'このアカウントには、すでにメールアドレスが登録されています。',
  },
};
