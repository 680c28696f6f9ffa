import { useState, type ReactElement } from 'react';
import { Card, Settling, TextButton } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import { useAddedYou } from '../../../hooks/useAddedYou';
import AddedYouEntry from './AddedYouEntry';

const AT_FIRST = 3;
const PER_TAP = 10;

export default function AddedYouCard(): ReactElement | null {
  const words = useStrings().exchange.addedYou;
  const profiles = useAddedYou();
  const [shown, setShown] = useState(AT_FIRST);
  if (profiles.length === 0) return null;

  return (
    <Card rows icon="person-add-outline" title={words.title}>
      <Settling after={profiles.length}>
        {profiles.slice(0, shown).map((profile, index) => (
          <AddedYouEntry key={profile.id} profile={profile} leading={index === 0} />
        ))}
      </Settling>
      {profiles.length > shown && (
        <TextButton
          title={words.more(profiles.length - shown)}
          onPress={() => setShown(shown + PER_TAP)}
        />
      )}
    </Card>
  );
}
