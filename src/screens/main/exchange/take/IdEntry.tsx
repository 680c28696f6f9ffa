import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { parseQr, parseTypedId } from '../../../../../domain/shareCode';
import { Button, Header, IconButton, Screen, TextField } from '../../../../components/ui';
import { useServices } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import type { StackNavigation } from '../../../../navigation/types';

interface Props {
  /** Why the user is typing, if they meant to scan. */
  children?: ReactNode;
}

export default function IdEntry({ children }: Props): ReactElement {
  const { exchange } = useStrings();
  const words = exchange.enterId;
  const navigation = useNavigation<StackNavigation>();
  const { system } = useServices();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState<string>();

  function find(): void {
    const shareId = parseTypedId(typed);
    if (!shareId) return setRefused(typed);
    Keyboard.dismiss();
    navigation.navigate('CodePreview', parseQr(typed) ?? { shareId });
  }

  return (
    <Screen
      variant="form"
      header={
        <Header
          title={exchange.tiles.enterId.title}
          subtitle={words.subtitle}
          onBack={navigation.goBack}
        />
      }
      footer={<Button icon="search" title={words.find} onPress={find} />}
    >
      {children}
      <TextField
        label={exchange.id}
        code
        placeholder={words.placeholder}
        hint={words.hint}
        error={typed === refused ? words.invalid : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={find}
        autoFocus={!children}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="search"
        trailing={
          <IconButton
            variant="bare"
            icon="clipboard-outline"
            label={words.paste}
            onPress={() => system.paste().then(setTyped)}
          />
        }
      />
    </Screen>
  );
}
