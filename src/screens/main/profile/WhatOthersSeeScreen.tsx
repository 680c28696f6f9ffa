import type { ReactElement } from 'react';
import { Banner, Header, Screen, Text } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import type { ScreenProps } from '../../../navigation/types';
import ProfileCard from './ProfileCard';
import PublicProfileCard from './PublicProfileCard';
import UnsentProfileBanner from './UnsentProfileBanner';
import { useMyProfile } from './useMyProfile';

export default function WhatOthersSeeScreen({
  navigation,
}: ScreenProps<'WhatOthersSee'>): ReactElement {
  const words = useStrings().profile;
  const { shown, shownNames } = useMyProfile();
  return (
    <Screen
      header={
        <Header title={words.othersSee} subtitle={words.audience} onBack={navigation.goBack} />
      }
    >
      <UnsentProfileBanner />
      <ProfileCard traits={shown} />
      {shownNames === '' && <Banner tint="neutral" message={words.nothingPublicHint} />}
      <PublicProfileCard />
      <Text preset="caption" tone="faint" centered>
        {words.caveat}
      </Text>
    </Screen>
  );
}
