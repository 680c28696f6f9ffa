import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../context/AppContext';
import { useStrings } from '../context/LanguageContext';
import { HIDDEN_MEMOS } from '../store/hiddenMemos';
import { Banner } from './ui';

/** Says, until it is dismissed, that part of this phone's copy couldn't be read. */
export default function DamageBanner(): ReactElement | null {
  const { notices } = useStrings();
  const { syncProgress } = useAccount();
  const untold = useStore(syncProgress, (progress) => progress.untold);
  if (untold.length === 0) return null;

  const hiddenMemos = untold.some((key) => key.startsWith(HIDDEN_MEMOS));
  return (
    <Banner
      message={hiddenMemos ? notices.hiddenMemosDamaged : notices.damaged}
      onDismiss={() => syncProgress.update(() => ({ untold: [] }))}
    />
  );
}
