import type { Strings } from '../en';

export const profile: Strings['profile'] = {
  title: '公開プロフィール',
  edit: 'プロフィール編集',
  public: '公開中',
  private: '非公開・この端末だけに保存',
  publicButEmpty: '未入力',
  noNickname: 'ニックネームなし',
  othersSee: '相手からの見え方',
  audience: 'QRやIDを知っている人に見えます',
  nothingPublic: '公開中の項目はありません',
  nothingPublicHint: '公開中の項目がないため、呼び名は相手が入力します。',
  publicNow: (fields) => `公開中：${fields}`,
  fieldList: (labels) => labels.join('・'),
  unsent: '変更はまだ送信されていません。送信されるまで、相手には以前の内容が表示されます。',
  caveat:
    '非公開にしても、すでに届いた内容は相手の手元に残ります。メールアドレスや、あなたが相手について書いた内容が見えることはありません。',
};
