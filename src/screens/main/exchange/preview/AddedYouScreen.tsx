import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { LinkedProfile } from '../../../../../domain/wire/exchange';
import { Button, EmptyState } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import type { ScreenProps } from '../../../../navigation/types';
import { useNewcomer } from '../useNewcomer';
import PreviewPage from './PreviewPage';
import ProfilePreview from './ProfilePreview';

interface NewcomerProps {
  profile: LinkedProfile;
  onRemoved(): void;
}

function Newcomer({ profile, onRemoved }: NewcomerProps): ReactElement {
  const words = useStrings().exchange;
  const { night, meeting, remove } = useNewcomer(profile);
  return (
    <ProfilePreview
      profile={profile}
      subtitle={words.addedYou.arrived}
      night={night}
      shopId={meeting?.shopId}
    >
      <Button
        variant="danger"
        title={words.remove.title}
        onPress={async () => (await remove()) && onRemoved()}
      />
    </ProfilePreview>
  );
}

export default function AddedYouScreen({
  navigation,
  route,
}: ScreenProps<'AddedYou'>): ReactElement {
  const words = useStrings().exchange.addedYou;
  const profile = useStore(useAccount().links, ({ profiles }) =>
    profiles.get(route.params.profileId),
  );
  return profile ? (
    <Newcomer profile={profile} onRemoved={navigation.goBack} />
  ) : (
    <PreviewPage>
      <EmptyState icon="unlink-outline" tint="neutral" {...words.ended} />
    </PreviewPage>
  );
}
