import { unionChips } from './chips';

/** The texts that people add to, and what stands between one part and the next. */
const SEPARATORS: Record<string, string> = {
  appearance: ' / ',
  memo: '\n',
  note: '\n',
  hiddenMemo: '\n',
};

/**
 * `ours`, followed by the chips or lines that `theirs` has gained since `base`. Nothing for a field
 * that holds a single value, such as a name.
 */
export function withAdditions(
  field: string,
  ours: unknown,
  theirs: unknown,
  base?: unknown,
): string | string[] | undefined {
  const separator = SEPARATORS[field];
  if (!separator && !Array.isArray(ours)) return undefined;
  const partsOf = (value: unknown): string[] =>
    separator ? String(value ?? '').split(separator) : ((value ?? []) as string[]);

  const known = new Set(['', ...partsOf(ours), ...partsOf(base)].map((part) => part.trim()));
  const added = partsOf(theirs).filter((part) => !known.has(part.trim()));
  return separator
    ? [ours, ...added].filter(Boolean).join(separator)
    : unionChips(partsOf(ours), added);
}
