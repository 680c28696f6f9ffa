import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../context/AppContext';
import { useRefresh } from '../hooks/useRefresh';
import { EmptyState, LoadingState, PullToRefresh } from './ui';

interface Props extends ComponentProps<typeof EmptyState> {
  /** Said while the first sync runs, and if it fails. */
  fetching: string;
  notFetched: string;
  above?: ReactNode;
}

/** Until a new phone has heard from the server, an empty copy doesn't mean an empty account. */
export default function NothingSaved({
  fetching,
  notFetched,
  above,
  message,
  ...state
}: Props): ReactElement {
  const { sync, syncProgress } = useAccount();
  const refresh = useRefresh();
  const fetched = useStore(syncProgress, ({ syncedAt }) => syncedAt !== undefined);
  const failed = useStore(sync, ({ failure }) => failure !== undefined);

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
    >
      {above}
      {fetched || failed ? (
        <EmptyState {...state} message={fetched ? message : notFetched} />
      ) : (
        <LoadingState message={fetching} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
