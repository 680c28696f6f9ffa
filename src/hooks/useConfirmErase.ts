import { useConfirm } from '../components/ui';
import { useStrings } from '../context/LanguageContext';
import type { Strings } from '../i18n';
import type { Copy } from '../store/copies';

function wordLosses({ account, controls, fields }: Strings, copy: Copy): string {
  const words = account.copy;
  const { hiddenMemos, unsentChanges, unfinished, privateFields } = copy;
  const losses = [
    hiddenMemos > 0 && words.hiddenMemos(hiddenMemos),
    unsentChanges > 0 && words.unsentChanges(unsentChanges),
    unfinished > 0 && words.unfinished(unfinished),
    privateFields.length > 0 &&
      words.privateFields(controls.list(privateFields.map((field) => fields[field]))),
  ].filter(Boolean);
  return losses.length > 0 ? [words.onlyHere, ...losses].join('\n• ') : words.nothingOnlyHere;
}

/** Asks before a copy is erased, saying what of it exists nowhere else. */
export function useConfirmErase(): (copy: Copy) => Promise<true | undefined> {
  const strings = useStrings();
  const confirm = useConfirm();
  const { erase, eraseQuestion } = strings.account.copy;
  return (copy) =>
    confirm({
      title: eraseQuestion,
      message: wordLosses(strings, copy),
      choices: [{ value: true, title: erase, variant: 'danger' }],
    });
}
