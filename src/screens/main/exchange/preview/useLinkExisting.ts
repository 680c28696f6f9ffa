import { useConfirm, useToast } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { nameOf, type Mergeable } from '../../merge/RecordRow';

/** "Merge into existing" for a profile: says what it does, or why it can't, before `link` runs. */
export function useLinkExisting(
  link: (intoId: string) => Promise<string | boolean>,
): (person: Mergeable) => Promise<void> {
  const { actions, exchange, merge } = useStrings();
  const { links } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();

  return async (person) => {
    const name = nameOf(person);
    const theirLink = 'friend' in person && person.friend.linkedProfileId;
    const agreed = await confirm(
      theirLink && links.getState().profiles.has(theirLink)
        ? { ...merge.twoLinks, choices: [], cancelTitle: actions.close }
        : {
            title: exchange.preview.linkQuestion(name),
            message: exchange.preview.linkConsequence,
            choices: [{ value: true, title: merge.title }],
          },
    );
    if (!agreed) return;
    if (await link(person.id)) toast(merge.merged(name));
  };
}
