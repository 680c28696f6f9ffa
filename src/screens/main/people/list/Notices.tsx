import { CommonActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { LIMITS } from '../../../../../domain/fields';
import DamageBanner from '../../../../components/DamageBanner';
import { Banner, Stack } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import type { Drafts } from '../../../../store/drafts';
import { formDraftSchema, type FormDraft } from '../../../../store/formDraft';

function unfinishedForms(drafts: Drafts): FormDraft[] {
  return drafts.forms().flatMap((form) => drafts.read(form, formDraftSchema) ?? []);
}

function nameIn({ values }: FormDraft): string {
  return [...String(values.nickname ?? values.name ?? '').trim()]
    .slice(0, LIMITS.nickname)
    .join('');
}

/** What a launch has to tell: damage to the phone's copy, and the way back to a half-written form. */
export default function Notices(): ReactElement | null {
  const { actions, forms } = useStrings();
  const { drafts, syncProgress } = useAccount();
  const navigation = useNavigation();
  const damaged = useStore(syncProgress, ({ untold }) => untold.length > 0);
  const [unfinished, setUnfinished] = useState(() => unfinishedForms(drafts));
  useFocusEffect(useCallback(() => setUnfinished(unfinishedForms(drafts)), [drafts]));
  if (!damaged && unfinished.length === 0) return null;

  return (
    <Stack padded gap="sm">
      <DamageBanner />
      {unfinished.map((draft) => (
        <Banner
          key={draft.id}
          tint="accent"
          icon="create-outline"
          message={forms.unfinished(nameIn(draft))}
          action={{
            title: actions.continue,
            onPress: () =>
              navigation.dispatch(CommonActions.navigate(draft.route.name, draft.route.params)),
          }}
        />
      ))}
    </Stack>
  );
}
