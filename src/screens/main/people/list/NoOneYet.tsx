import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, LoadingState, PullToRefresh } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useRefresh } from '../../../../hooks/useRefresh';
import Notices from './Notices';

interface Props {
  onAdd(): void;
}

/** Until a new phone has heard from the server, an empty copy doesn't mean an empty account. */
export default function NoOneYet({ onAdd }: Props): ReactElement {
  const { people } = useStrings();
  const { sync, syncProgress } = useAccount();
  const refresh = useRefresh();
  const fetched = useStore(syncProgress, ({ syncedAt }) => syncedAt !== undefined);
  const failed = useStore(sync, ({ failure }) => failure !== undefined);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
    >
      <Notices />
      {fetched || failed ? (
        <EmptyState
          icon="people-outline"
          title={people.empty}
          message={fetched ? undefined : people.notFetched}
        >
          <Button icon="add" title={people.edit.newTitle} onPress={onAdd} />
        </EmptyState>
      ) : (
        <LoadingState message={people.fetching} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
