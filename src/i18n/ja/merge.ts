import { LIMITS } from '../../../domain/fields';
import { RESTORE_DAYS } from '../../../domain/purge';
import type { Strings } from '../en';
import { formatCount } from '../formatCount';

export const merge: Strings['merge'] = {
  title: '統合',
  encounters: (count) => (count ? `会った記録${formatCount(count)}件` : '会った記録なし'),
  staff: (count) => `スタッフ${count}人`,
  target: {
    title: '統合先を選ぶ',
    question: (name) => `統合元：${name}`,
    search: { friends: '飲み友を検索', shops: 'お店を検索' },
    likely: '重複の候補',
    others: { friends: 'ほかの飲み友', shops: 'ほかのお店' },
    noMatch: { title: '見つかりません', message: '文字を減らすか、別の表記でお試しください。' },
    alone: {
      title: '統合先がありません',
      message: '同じ人やお店を2回登録してしまったときに、1つにまとめられます。',
    },
  },
  choose: '残す内容を選んでください',
  noConflicts: '食い違う項目はありません',
  stays: '統合先',
  mergedIn: '統合元',
  swap: '統合先と統合元を入れ替える',
  noted: '自分で入力した内容',
  combined: '統合後の内容',
  linkKept: '連携は継続',
  noHiddenMemo: 'どちらにも秘密メモはありません。',
  trim: {
    chips: (over) => `${LIMITS.chips}個まで残せます。あと${over}個外してください。`,
    text: (over) => `合わせると上限を超えます。あと${formatCount(over)}文字減らしてください。`,
    locked: '合わせると上限を超えます。開いて短くしてください。',
    first: (fields) => `上限を超えています：${fields}`,
  },
  restorable: (name) => `「${name}」は${RESTORE_DAYS}日間、「最近削除した項目」から復元できます。`,
  confirm: (name) => `「${name}」に統合`,
  merged: (name) => `「${name}」に統合しました`,
  twoLinks: {
    title: 'この2人は統合できません',
    message:
      'それぞれ別のユーザーと連携しているためです。同じ人の場合は、先にどちらかの連携を解除してください。',
  },
  gone: {
    title: '統合できません',
    message: 'どちらかがすでに削除または統合されています。',
  },
  duplicates: {
    title: '重複の候補',
    subtitle: '自動で統合されることはありません',
    count: (count) => (count ? `${formatCount(count)}組あります` : 'ありません'),
    likeness: {
      link: '連携先が一致',
      name: '名前が一致',
      phone: '電話番号が一致',
      place: '場所が一致',
      position: '場所が一致',
    },
    merge: '統合する',
    distinct: '別々のまま',
    about: (action, a, b) => `${action}：${a}と${b}`,
    keptApart: '別々のままにしました',
    empty: {
      title: '重複は見つかりませんでした',
      message: '同じと思われる飲み友やお店があると、ここに表示されます。',
    },
  },
  deleted: {
    title: '最近削除した項目',
    subtitle: `${RESTORE_DAYS}日間は復元できます`,
    count: (count) => (count ? `${formatCount(count)}件を復元できます` : 'ありません'),
    on: (when) => `${when}に削除`,
    mergedInto: (name) => `統合先：${name}`,
    daysLeft: (days) => `あと${days}日`,
    restore: (name) => `${name}を復元`,
    question: (name) => `「${name}」を復元しますか？`,
    unmerge: (target) =>
      `会った記録や秘密メモと一緒に、統合前の状態で戻ります。「${target}」に取り込んだ内容は残りますので、必要に応じて編集してください。`,
    restored: (name) => `「${name}」を復元しました`,
    open: '開く',
    empty: {
      title: '復元できる項目はありません',
      message: `削除・統合した飲み友やお店は、${RESTORE_DAYS}日間ここに残ります。`,
    },
  },
};
