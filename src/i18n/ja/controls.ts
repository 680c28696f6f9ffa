import type { Strings } from '../en';

export const controls: Strings['controls'] = {
  loading: '読み込み中…',
  errorTitle: 'うまくいきませんでした',
  clearSearch: '検索をクリア',
  notSet: '未設定',
  month: '月',
  day: '日',
  knowYear: '生まれた年も入れる',
  chipPlaceholder: '追加…',
  addChip: (chip) => `${chip}を追加`,
  removeChip: (chip) => `${chip}を削除`,
  clearField: (label) => `${label}をクリア`,
  list: (items) => items.join('、'),
};
