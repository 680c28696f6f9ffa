import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';
import { hasUnsent } from '../../../../domain/myProfile';
import { Card, ListRow } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useNow } from '../../../hooks/useNow';
import { useRefresh } from '../../../hooks/useRefresh';
import type { StackNavigation } from '../../../navigation/types';
import type { SyncFailure } from '../../../store/sync';

export default function SyncCard(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { notebook, profile, sync, syncProgress } = useAccount();
  const {
    dates,
    me: { sync: words },
  } = useStrings();
  const refresh = useRefresh();
  const now = useNow();
  const { running, failure } = useStore(sync);
  const syncedAt = useStore(syncProgress, (progress) => progress.syncedAt);
  const refused = useStore(notebook, (state) => state.refused.length);
  const unsent = useStore(notebook, (state) => state.unsent) + Number(useStore(profile, hasUnsent));

  const explain = (cause: SyncFailure): string =>
    words.failures[cause === 'offline' || cause === 'storage' ? cause : 'server'];

  function standing(): ComponentProps<typeof ListRow> {
    const behind = { icon: 'cloud-offline-outline', tint: 'warning' } as const;
    if (running) return { icon: 'cloud-outline', tint: 'neutral', title: words.running };
    if (unsent > 0) return { ...behind, title: words.unsent(unsent) };
    if (failure || !syncedAt) return { ...behind, title: words.behind };
    return { icon: 'cloud-done-outline', tint: 'good', title: words.level };
  }

  return (
    <Card rows>
      <ListRow {...standing()} subtitle={failure && explain(failure)} />
      {refused > 0 && (
        <ListRow
          chevron
          icon="alert-circle-outline"
          tint="danger"
          title={words.refused(refused)}
          onPress={() => navigation.navigate('Refused')}
        />
      )}
      <ListRow
        icon="sync-outline"
        title={words.now}
        subtitle={syncedAt ? words.last(dates.ago(syncedAt, now)) : undefined}
        onPress={refresh}
      />
    </Card>
  );
}
