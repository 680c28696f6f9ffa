import { ja } from 'date-fns/locale/ja';
import { createDateWording, type Unit } from '../calendar';

const UNITS: Record<Unit, string> = {
  minute: '分',
  hour: '時間',
  day: '日',
  week: '週間',
  month: 'か月',
  year: '年',
};

const ago = (count: number, unit: Unit): string => `${count}${UNITS[unit]}前`;

export const dates = createDateWording({
  locale: ja,
  patterns: { month: 'M月', monthDay: 'M月d日', full: 'y年M月d日', withWeekday: 'y年M月d日（E）' },
  today: '今日',
  tomorrow: '明日',
  justNow: 'たった今',
  age: ago,
  ago,
  inDays: (count) => `${count}日後`,
});
