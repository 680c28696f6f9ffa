import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../../components/ui';
import { useServices, useStores } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';

export default function RemindersBanner(): ReactElement | null {
  const { system } = useServices();
  const { reminders } = useStores();
  const { actions, reminders: words } = useStrings();
  const obstacle = useStore(reminders, (state) => state.obstacle);
  if (!obstacle) return null;

  const remedies = {
    declined: { title: words.allow, onPress: reminders.retry },
    denied: { title: actions.settings, onPress: system.openSettings },
    failed: { title: actions.retry, onPress: reminders.retry },
  };
  return (
    <Banner
      icon="notifications-off-outline"
      message={obstacle === 'failed' ? words.failed : words.denied}
      action={remedies[obstacle]}
    />
  );
}
