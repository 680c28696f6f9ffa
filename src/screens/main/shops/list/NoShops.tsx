import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, LoadingState, PullToRefresh } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useRefresh } from '../../../../hooks/useRefresh';
import type { StackNavigation } from '../../../../navigation/types';

interface Props {
  query: string;
}

export default function NoShops({ query }: Props): ReactElement {
  const { empty, search } = useStrings().shops;
  const { sync, syncProgress } = useAccount();
  const navigation = useNavigation<StackNavigation>();
  const refresh = useRefresh();
  const fetched = useStore(syncProgress, ({ syncedAt }) => syncedAt !== undefined);
  const failed = useStore(sync, ({ failure }) => failure !== undefined);

  function drawState(): ReactElement {
    if (query) {
      return (
        <EmptyState icon="search-outline" tint="neutral" {...search.none}>
          <Button
            icon="add"
            title={search.add}
            onPress={() => navigation.navigate('ShopEdit', { name: query })}
          />
        </EmptyState>
      );
    }
    if (!fetched && !failed) return <LoadingState message={empty.fetching} />;
    return (
      <EmptyState
        icon="beer-outline"
        title={empty.title}
        message={fetched ? empty.message : empty.notFetched}
      />
    );
  }

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
    >
      {drawState()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
