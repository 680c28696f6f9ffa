import { dayAt } from '../../domain/day';
import { useNow } from './useNow';

/** The calendar's day, for birthdays. Encounters go by the night, which runs to 05:00. */
export function useToday(): string {
  return dayAt(useNow());
}
