import { CommonActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { LIMITS } from '../../../../../domain/fields';
import DamageBanner from '../../../../components/DamageBanner';
import { Banner, Stack } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import type { ResumeParams } from '../../../../hooks/useRecordForm';
import type { Draft } from '../../../../store/drafts';

function getDraftName({ values }: Draft): string {
  return [...String(values.nickname ?? values.name ?? '').trim()]
    .slice(0, LIMITS.nickname)
    .join('');
}

/** Banners for unreadable storage and for drafts that can be resumed. */
export default function Notices(): ReactElement | null {
  const { actions, forms } = useStrings();
  const { drafts, syncProgress } = useAccount();
  const navigation = useNavigation();
  const damaged = useStore(syncProgress, ({ untold }) => untold.length > 0);
  const [unfinished, setUnfinished] = useState(() => drafts.listResumable());
  useFocusEffect(useCallback(() => setUnfinished(drafts.listResumable()), [drafts]));
  if (!damaged && unfinished.length === 0) return null;

  function resumeDraft({ id, route }: Draft): void {
    const params: ResumeParams = { ...route.params, draftId: id };
    navigation.dispatch(CommonActions.navigate(route.name, params));
  }

  return (
    <Stack padded gap="sm">
      <DamageBanner />
      {unfinished.map((draft) => (
        <Banner
          key={draft.id}
          tint="accent"
          icon="create-outline"
          message={forms.unfinished(getDraftName(draft))}
          action={{
            title: actions.continue,
            onPress: () => resumeDraft(draft),
          }}
        />
      ))}
    </Stack>
  );
}
