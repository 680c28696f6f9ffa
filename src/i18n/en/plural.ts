import { formatCount } from '../formatCount';

/** "1 shop", "2,000 shops"; `many` is for irregular nouns. */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}
