import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Person } from '../../../../../domain/book/filing';
import { encounterAt } from '../../../../../domain/edits';
import type { Encounter } from '../../../../../domain/records';
import { Button, useMenu, useSingleTap, useToast } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useTonight } from '../../../../hooks/useTonight';
import type { StackNavigation } from '../../../../navigation/types';

interface Props {
  person: Person;
  shopId: string;
}

/** Logs tonight's encounter in one tap. After that it leads to the note, or to taking it back. */
export default function MetAgainButton({
  person: { id: friendId, nickname },
  shopId,
}: Props): ReactElement {
  const { actions, shops } = useStrings();
  const { notebook, records } = useAccount();
  const navigation = useNavigation<StackNavigation>();
  const meeting = { shopId, date: useTonight().night };
  const logged = useStore(notebook, ({ book }) => encounterAt(book, friendId, meeting));
  const once = useSingleTap();
  const openMenu = useMenu();
  const toast = useToast();
  const words = shops.metAgain;

  const writeNote = ({ id }: Encounter): void =>
    navigation.navigate('EncounterEdit', { friendId, id });

  async function meet(): Promise<void> {
    await records.meet(friendId, meeting);
    const encounter = encounterAt(notebook.getState().book, friendId, meeting);
    if (!encounter) return;
    toast(words.logged(nickname), {
      followUp: { title: words.note, label: words.addNote, onPress: () => writeNote(encounter) },
      action: { title: actions.undo, onPress: () => records.remove('encounters', encounter.id) },
    });
  }

  async function takeBack({ id }: Encounter): Promise<void> {
    await records.remove('encounters', id);
    toast(words.takenBack, {
      action: { title: actions.undo, onPress: () => records.restore('encounters', id) },
    });
  }

  function review(encounter: Encounter): void {
    openMenu({
      title: words.logged(nickname),
      items: [
        {
          title: encounter.note ? words.editNote : words.addNote,
          icon: 'create-outline',
          onPress: () => writeNote(encounter),
        },
        {
          title: words.takeBack,
          icon: 'arrow-undo-outline',
          danger: true,
          onPress: () => takeBack(encounter),
        },
      ],
    });
  }

  return logged ? (
    <Button
      compact
      variant="good"
      icon="checkmark"
      title={words.met}
      label={words.metLabel(nickname)}
      onPress={() => once(() => review(logged))}
    />
  ) : (
    <Button
      compact
      variant="tinted"
      title={words.title}
      label={words.label(nickname)}
      onPress={() => once(meet)}
    />
  );
}
