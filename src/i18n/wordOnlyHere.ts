import type { Copy } from '../store/copies';
import type { Strings } from './en';

/** Says what erasing a copy would lose for good. */
export function wordOnlyHere({ account, controls, fields }: Strings, copy: Copy): string {
  const words = account.copy;
  const { hiddenMemos, unsentChanges, privateFields } = copy;
  const losses = [
    hiddenMemos > 0 && words.hiddenMemos(hiddenMemos),
    unsentChanges > 0 && words.unsentChanges(unsentChanges),
    privateFields.length > 0 &&
      words.privateFields(controls.list(privateFields.map((field) => fields[field]))),
  ].filter(Boolean);
  return losses.length > 0 ? [words.onlyHere, ...losses].join('\n• ') : words.nothingOnlyHere;
}
