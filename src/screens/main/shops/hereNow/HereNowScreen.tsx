import { useState, type ReactElement } from 'react';
import { NEARBY_RADIUS } from '../../../../../domain/geo';
import { isVenueText } from '../../../../../domain/wire/venue';
import { Button, Header, IconButton, Screen, SearchBox } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useFix } from '../../../../hooks/useFix';
import { useTonight } from '../../../../hooks/useTonight';
import { useVenues } from '../../../../hooks/useVenues';
import type { ScreenProps } from '../../../../navigation/types';
import LocationNotice from '../LocationNotice';
import type { ShopStart } from '../routes';
import PlaceList from './PlaceList';
import SearchOutcome from './SearchOutcome';

export default function HereNowScreen({ navigation }: ScreenProps<'HereNow'>): ReactElement {
  const words = useStrings().hereNow;
  const { night } = useTonight();
  const [fix, lookAgain] = useFix();
  const [text, setText] = useState('');
  const [widened, setWidened] = useState(false);
  const { position } = fix;
  const nearby = position !== undefined && !widened;
  const venues = useVenues({
    text,
    from: position ?? fix.roughly,
    radius: nearby ? NEARBY_RADIUS : undefined,
  });

  const reach = !nearby && isVenueText(text) ? words.countrywide : words.status[fix.status];

  function type(typed: string): void {
    setText(typed);
    if (!isVenueText(typed)) setWidened(false);
  }

  const refresh = (): Promise<unknown> =>
    Promise.all([lookAgain(), venues.isError && venues.refetch()]);
  const addShop = (start: ShopStart): void =>
    navigation.navigate('ShopEdit', { ...start, position, hereOn: night });

  return (
    <Screen
      variant="list"
      header={
        <Header
          title={words.title}
          subtitle={venues.isLoadingError ? words.noSignal : reach}
          onBack={navigation.goBack}
          actions={<IconButton icon="locate-outline" label={words.lookAgain} onPress={refresh} />}
        >
          <SearchBox
            label={nearby ? words.narrow : words.search}
            value={text}
            onChangeText={type}
          />
        </Header>
      }
      footer={
        <Button
          variant="secondary"
          icon="create-outline"
          title={words.enterMyself}
          onPress={() => addShop({ name: text.trim() })}
        />
      }
    >
      <PlaceList
        position={position}
        text={text}
        venues={venues.data}
        above={<LocationNotice padded status={fix.status} onRetry={lookAgain} />}
        below={(listed) => (
          <SearchOutcome
            status={fix.status}
            venues={venues}
            named={isVenueText(text)}
            nearby={nearby}
            listed={listed}
            onWiden={() => setWidened(true)}
          />
        )}
        onVenue={(venue) => addShop({ venue })}
        onRefresh={refresh}
      />
    </Screen>
  );
}
