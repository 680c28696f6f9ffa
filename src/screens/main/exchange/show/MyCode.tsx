import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { qrText } from '../../../../../domain/shareCode';
import { ErrorState, Header, QrView, Screen, Text } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useAddedYou } from '../../../../hooks/useAddedYou';
import { useLinkWatch } from '../../../../hooks/useLinkWatch';
import UnsentProfileBanner from '../../profile/UnsentProfileBanner';
import { useMyProfile } from '../../profile/useMyProfile';
import Arrival from './Arrival';
import CodeCard from './CodeCard';

const WATCH_MS = 2000;

interface Props {
  title: string;
  hint: string;
  /** What a screen reader calls the QR code. Left out, only the ID is shown. */
  label?: string;
  children?: ReactNode;
}

/** The user's own code, from the phone's copy. Whoever takes it appears beneath within seconds. */
export default function MyCode({ title, hint, label, children }: Props): ReactElement {
  const { exchange, profile } = useStrings();
  const navigation = useNavigation();
  const { sync } = useAccount();
  const { shareId, shown, shownNames } = useMyProfile();
  const addedYou = useAddedYou();
  const [earlier] = useState(() => new Set(addedYou.map(({ id }) => id)));
  const arrival = addedYou.find(({ id }) => !earlier.has(id));
  useLinkWatch(WATCH_MS);

  return (
    <Screen
      header={<Header title={title} onBack={navigation.goBack} />}
      footer={arrival && <Arrival key={arrival.id} profile={arrival} />}
    >
      {shareId ? (
        <CodeCard shareId={shareId} name={shown.nickname} hint={hint}>
          {label && <QrView value={qrText('profile', shareId)} label={label} />}
        </CodeCard>
      ) : (
        <ErrorState {...exchange.noIdYet} onRetry={sync.now} />
      )}
      <UnsentProfileBanner />
      <Text preset="caption" tone="faint" centered>
        {shownNames ? profile.publicNow(shownNames) : profile.nothingPublicHint}
      </Text>
      {children}
    </Screen>
  );
}
