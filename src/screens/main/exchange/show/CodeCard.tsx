import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatShareId } from '../../../../../domain/shareCode';
import { Avatar, Button, Card, Stack, Text, useToast } from '../../../../components/ui';
import { useServices } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';

interface Props {
  shareId: string;
  name: string | undefined;
  hint: string;
  /** A `QrView`. Without one, copying the ID is the screen's main action. */
  children?: ReactNode;
}

/** A code as it is held out to someone, and the button that copies its ID. */
export default function CodeCard({ shareId, name, hint, children }: Props): ReactElement {
  const { exchange: words, profile } = useStrings();
  const { system } = useServices();
  const toast = useToast();

  async function copy(): Promise<void> {
    await system.copy(shareId);
    toast(words.idCopied);
  }

  return (
    <>
      <Card>
        {!children && (
          <Stack centered>
            <Avatar size="large" name={name ?? ''} />
          </Stack>
        )}
        <View>
          <Text preset="name" centered numberOfLines={children ? 1 : undefined}>
            {name ?? profile.noNickname}
          </Text>
          <Text preset="small" tone="secondary" centered>
            {hint}
          </Text>
        </View>
        {children}
        <View>
          <Text preset="label" tone="secondary" centered>
            {words.id}
          </Text>
          <Text preset="code" centered selectable>
            {formatShareId(shareId)}
          </Text>
        </View>
      </Card>
      <Button
        variant={children ? 'secondary' : 'primary'}
        icon="copy-outline"
        title={words.copyId}
        onPress={copy}
      />
    </>
  );
}
