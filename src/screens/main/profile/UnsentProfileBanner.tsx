import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { hasUnsent } from '../../../../domain/myProfile';
import { Banner } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';

/** A field hidden with no signal is still public on the server, and the user should know. */
export default function UnsentProfileBanner(): ReactElement | null {
  const words = useStrings().profile;
  const { profile, sync } = useAccount();
  const unsent = useStore(profile, hasUnsent);
  const failing = useStore(sync, ({ failure }) => failure !== undefined);
  return unsent && failing ? <Banner icon="cloud-offline-outline" message={words.unsent} /> : null;
}
