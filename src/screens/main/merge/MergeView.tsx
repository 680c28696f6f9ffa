import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button, ErrorState, Header, Screen } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import MergeForm from './MergeForm';
import type { Pairing, Obstacle } from './pairing';

interface Props {
  pairing: Pairing | Obstacle;
  onSwap?(): void;
  /** Takes the screen off its stack. */
  onMerged(): unknown;
}

/** The merge of two records, or why there can be none. */
export default function MergeView({ pairing: live, ...form }: Props): ReactElement {
  const { actions, merge: words } = useStrings();
  const navigation = useNavigation();
  // Merging ends the pair, which must go on showing while the screen slides away.
  const [held, setHeld] = useState<Pairing>();
  const pairing = held ?? live;

  if (typeof pairing === 'string') {
    return (
      <Screen
        header={<Header title={words.title} onBack={navigation.goBack} />}
        footer={<Button variant="secondary" title={actions.close} onPress={navigation.goBack} />}
      >
        <ErrorState icon="git-merge-outline" {...words[pairing]} />
      </Screen>
    );
  }

  const merge: Pairing['merge'] = async (values, hiddenMemo) => {
    setHeld(pairing);
    try {
      await pairing.merge(values, hiddenMemo);
    } catch (error) {
      setHeld(undefined);
      throw error;
    }
  };
  return <MergeForm {...form} pairing={{ ...pairing, merge }} />;
}
