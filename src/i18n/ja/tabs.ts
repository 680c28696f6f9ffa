import type { Strings } from '../en';

export const tabs: Strings['tabs'] = {
  people: '飲み友',
  shops: 'お店',
  exchange: '交換',
  me: 'マイページ',
};
