import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { LANGUAGES, type Language } from '../../../../domain/language';
import { ListRow, RadioGroup, Sheet } from '../../../components/ui';
import { useStores } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { catalogues } from '../../../i18n';

type Choice = Language | 'phone';
const CHOICES: readonly Choice[] = ['phone', ...LANGUAGES];

export default function LanguageRow(): ReactElement {
  const { settings } = useStores();
  const words = useStrings().me.language;
  const chosen = useStore(settings, ({ language }) => language ?? 'phone');
  const [choosing, setChoosing] = useState(false);

  // Each language goes by its own name, so that whoever can't read this one finds theirs.
  const nameOf = (choice: Choice): string =>
    choice === 'phone' ? words.followPhone : catalogues[choice].me.language.ownName;

  async function choose(choice: Choice): Promise<void> {
    await settings.update(() => ({ language: choice === 'phone' ? undefined : choice }));
    setChoosing(false);
  }

  return (
    <>
      <ListRow
        chevron
        icon="language-outline"
        title={words.title}
        subtitle={nameOf(chosen)}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title={words.title} onClose={() => setChoosing(false)}>
        <RadioGroup
          label={words.showIn}
          options={CHOICES.map((value) => ({ value, title: nameOf(value) }))}
          value={chosen}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
