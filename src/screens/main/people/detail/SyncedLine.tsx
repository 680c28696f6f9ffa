import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Friend } from '../../../../../domain/records';
import { Badge, IconButton, Inline, Text } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useNow } from '../../../../hooks/useNow';
import { useRefresh } from '../../../../hooks/useRefresh';
import { space } from '../../../../theme';

interface Props {
  friend: Friend;
}

/** The time is that of the last look at their profile, whether or not it had changed. */
export default function SyncedLine({ friend }: Props): ReactElement {
  const { actions, dates, people } = useStrings();
  const { links, syncProgress } = useAccount();
  const refresh = useRefresh();
  const serverNow = useNow() + useStore(syncProgress, (progress) => progress.clockOffset);
  const refreshedAt = useStore(links, (state) => state.syncedAt);
  const syncedAt = [refreshedAt ?? '', friend.lastSyncedAt ?? ''].sort().at(-1);

  return (
    <View style={styles.line}>
      <Inline centered>
        <Badge title={people.synced} />
        {syncedAt ? (
          <Text preset="caption" tone="faint">
            {dates.ago(syncedAt, serverNow)}
          </Text>
        ) : null}
        <View style={styles.button}>
          <IconButton variant="bare" icon="refresh" label={actions.refresh} onPress={refresh} />
        </View>
      </Inline>
    </View>
  );
}

// The button keeps its full target without spreading the line.
const styles = StyleSheet.create({
  line: { marginTop: -space.md, marginBottom: -space.sm },
  button: { marginHorizontal: -space.md },
});
