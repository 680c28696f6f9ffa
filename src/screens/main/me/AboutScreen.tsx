import type { ReactElement } from 'react';
import { Card, Header, Lantern, ListRow, Screen, Stack, Text } from '../../../components/ui';
import { useServices } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useVenueCredits } from '../../../hooks/useVenueCredits';
import type { ScreenProps } from '../../../navigation/types';
import CreditRow from './CreditRow';

const OPEN_FONT = { licence: 'SIL Open Font License 1.1', url: 'https://openfontlicense.org' };
const MIT = { licence: 'MIT License', url: 'https://opensource.org/license/mit' };
const BUILT_WITH = [
  { text: 'Inter © The Inter Project Authors', ...OPEN_FONT },
  { text: 'Bebas Neue © Dharma Type', ...OPEN_FONT },
  { text: 'Ionicons © Ionic', ...MIT },
  { text: 'React Native © Meta Platforms', ...MIT },
  { text: 'Expo © 650 Industries', ...MIT },
];

export default function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { appVersion } = useServices().system;
  const { actions, brand, me } = useStrings();
  const { data: venueCredits = [], isLoadingError, refetch } = useVenueCredits();
  return (
    <Screen header={<Header title={me.about.title} onBack={navigation.goBack} />}>
      <Stack gap="sm" centered>
        <Lantern />
        <Text preset="lead" centered>
          {brand.tagline}
        </Text>
        <Text preset="small" tone="secondary" selectable>
          {me.about.version(appVersion)}
        </Text>
      </Stack>
      <Card rows>
        <ListRow
          chevron
          icon="shield-checkmark-outline"
          title={me.privacy}
          subtitle={me.about.privacyHint}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      {(isLoadingError || venueCredits.length > 0) && (
        <Card rows title={me.about.venueData}>
          {isLoadingError && (
            <ListRow
              title={actions.retry}
              subtitle={me.about.creditsOffline}
              tone="accent"
              onPress={refetch}
            />
          )}
          {venueCredits.map((credit) => (
            <CreditRow key={credit.text} {...credit} />
          ))}
        </Card>
      )}
      <Card rows title={me.about.builtWith}>
        {BUILT_WITH.map((credit) => (
          <CreditRow key={credit.text} {...credit} />
        ))}
      </Card>
    </Screen>
  );
}
