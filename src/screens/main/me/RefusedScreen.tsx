import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState, Header, Screen, Stack, Text } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import type { ScreenProps } from '../../../navigation/types';
import RefusedRow from './RefusedRow';

/** The records that the server wouldn't take. */
export default function RefusedScreen({ navigation }: ScreenProps<'Refused'>): ReactElement {
  const words = useStrings().me.refused;
  const refused = useStore(useAccount().notebook, (state) => state.refused);
  return (
    <Screen variant="list" header={<Header title={words.title} onBack={navigation.goBack} />}>
      {refused.length === 0 ? (
        <EmptyState icon="cloud-done-outline" tint="good" title={words.none} />
      ) : (
        <FlashList
          data={refused}
          keyExtractor={({ kind, id }) => kind + id}
          renderItem={({ item }) => <RefusedRow {...item} />}
          ListHeaderComponent={
            <Stack padded>
              <Text tone="secondary">{words.lead}</Text>
            </Stack>
          }
        />
      )}
    </Screen>
  );
}
