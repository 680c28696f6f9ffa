import { enUS } from 'date-fns/locale/en-US';
import { createDateWording, type Unit } from '../calendar';

const UNITS: Record<Unit, string> = {
  minute: 'min',
  hour: 'h',
  day: 'd',
  week: 'wk',
  month: 'mo',
  year: 'yr',
};

export const dates = createDateWording({
  locale: enUS,
  patterns: { month: 'MMM', monthDay: 'MMM d', full: 'MMM d, y', withWeekday: 'EEE, MMM d, y' },
  today: 'Today',
  tomorrow: 'Tomorrow',
  justNow: 'just now',
  age: (count, unit) => `${count} ${UNITS[unit]}`,
  ago: (count, unit) => `${count} ${UNITS[unit]} ago`,
  inDays: (count) => `In ${count} days`,
});
