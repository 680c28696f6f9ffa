import type { Strings } from '../en';

export const me: Strings['me'] = {
  id: (shareId) => `ID ${shareId}`,
  editProfile: 'プロフィールを編集',
  myData: 'データ',
  app: 'アプリ',
  account: 'アカウント',
  privacy: 'プライバシーについて',
  sync: {
    level: 'すべて同期済み',
    running: '同期中…',
    behind: '同期できていません',
    unsent: (count) => `同期待ちの変更が${count}件`,
    refused: (count) => `同期できない記録が${count}件`,
    now: '今すぐ同期',
    last: (ago) => `最終同期：${ago}`,
    failures: {
      offline: '通信できません。内容はこの端末に保存されていて、つながり次第同期されます。',
      storage: '端末の空き容量が足りません。同期を続けるには容量を空けてください。',
      server: '現在サーバーと同期できません。内容はこの端末に保存されていて、自動で再試行します。',
    },
  },
  refused: {
    title: '同期できない記録',
    lead: '次の記録はサーバーに受け付けられませんでした。この端末には保存されていて、同期のたびに再送しますが、ほかの端末には届いていません。',
    none: 'すべて同期されました。',
    full: '保存できる上限に達しました。記録を削除すると、30日後に空きができます。',
    invalid: '開いて内容を確認し、保存し直してください。',
    deleted: '削除済みの記録',
    kinds: { friends: '飲み友', shops: 'お店', staff: 'スタッフ', encounters: '会った記録' },
  },
  language: {
    title: '言語',
    showIn: '表示する言語',
    followPhone: '端末の設定に合わせる',
    ownName: '日本語',
  },
  about: {
    title: 'なじみについて',
    version: (version) => `バージョン ${version}`,
    privacyHint: '保存場所と削除の方法',
    venueData: '店舗データの出典',
    creditsOffline: '出典の表示には通信が必要です。',
    builtWith: 'ライセンス',
  },
};
