import type { Strings } from '../en';

export const forms: Strings['forms'] = {
  discard: { title: '入力内容を破棄しますか？', message: '入力した内容はまだ保存されていません。' },
  restored: '書きかけの内容を復元しました',
  unfinished: (name) => (name ? `「${name}」が書きかけです` : '書きかけの入力があります'),
  kanaOnly: 'ひらがな・カタカナで入力',
  filedUnder: (row) =>
    row === 'other' ? '未入力の場合は「その他」に並びます' : `「${row}」行に並びます`,
  appearanceExample: '例：丸メガネ、よく笑う',
  commonChips: {
    drinks: [
      'ビール',
      'ハイボール',
      '日本酒',
      'ワイン',
      'レモンサワー',
      '焼酎',
      'ウイスキー',
      'カクテル',
    ],
    hobbies: ['旅行', '音楽', '映画', '野球', 'ゴルフ', 'サウナ'],
    keywords: ['常連', 'ご近所', '同い年', '友だちの友だち'],
  },
  hiddenMemo: {
    promise: '共有も同期もされません',
    prompt: '秘密メモを開きます',
    show: '秘密メモを表示',
    hide: '秘密メモを隠す',
    entry: '自分だけが見られるメモ',
    none: '「編集」から書き込めます。',
  },
  unknownShop: '不明なお店',
  meeting: {
    none: '会ったお店を記録',
    tonight: (shop) => `今夜 ${shop} で会った`,
    earlier: (shop, day) => `${day}に ${shop} で会った`,
    changeShop: 'お店を変更',
    changeDate: '日付を変更',
  },
  shopPicker: {
    title: 'お店を選ぶ',
    search: '店名で検索・追加',
    create: (name) => `「${name}」を追加`,
    createHint: '新しいお店として登録します',
    tonight: '今夜',
    chosen: '選択中',
    empty: { title: 'どのお店でしたか？', message: '店名を入力すると、その場で登録できます。' },
  },
};
