import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  Card,
  Header,
  ListRow,
  Screen,
  Text,
  useConfirm,
} from '../../../../components/ui';
import { useStores } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import type { ScreenProps } from '../../../../navigation/types';
import ExportRow from './ExportRow';

export default function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const { session } = useStores();
  const { copy, deletion: words } = useStrings().account;
  const book = useBook();
  const confirm = useConfirm();

  async function deleteAccount(): Promise<void> {
    const sure = await confirm({
      title: words.question,
      message: words.lastWarning,
      choices: [{ value: true, title: words.confirm, variant: 'danger' }],
    });
    if (sure) await session.deleteAccount();
  }

  return (
    <Screen
      header={<Header title={words.title} onBack={navigation.goBack} />}
      footer={
        <Button variant="danger" icon="trash-outline" title={words.start} onPress={deleteAccount} />
      }
    >
      <Banner message={words.final} />
      <Card rows title={words.whatGoes}>
        <ListRow
          tint="danger"
          icon="people-outline"
          title={copy.holds(book.people().length, book.shops().length)}
          subtitle={words.records}
        />
        <ListRow tint="danger" icon="qr-code-outline" {...words.profile} />
        <ListRow tint="danger" icon="phone-portrait-outline" {...words.phone} />
        <ListRow tint="danger" icon="key-outline" {...words.signIn} />
      </Card>
      <Text preset="small" tone="secondary">
        {words.whatStays}
      </Text>
      <Card rows title={words.first}>
        <ExportRow />
      </Card>
    </Screen>
  );
}
