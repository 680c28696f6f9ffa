import type { Strings } from '../en';

export const fields: Strings['fields'] = {
  nickname: 'ニックネーム',
  reading: 'よみがな',
  appearance: '見た目の特徴',
  drinks: '好きなお酒',
  hobbies: '趣味',
  keywords: 'キーワード',
  birthday: '誕生日',
  memo: 'メモ',
  hiddenMemo: '秘密メモ',
  name: '名前',
  shopName: '店名',
  address: '住所',
  phone: '電話番号',
  position: '位置',
  role: '役職・担当',
  shop: 'お店',
  date: '日付',
  note: 'ひとことメモ',
  email: 'メールアドレス',
};
