import { useMemo, useState, type ReactElement } from 'react';
import { NEARBY_RADIUS } from '../../../../../domain/geo';
import { ownShopsHere, placeSections } from '../../../../../domain/hereNow';
import { isVenueText } from '../../../../../domain/wire/venue';
import { Button, Header, IconButton, Screen, SearchBox } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useFix } from '../../../../hooks/useFix';
import { useTonight } from '../../../../hooks/useTonight';
import { useVenues } from '../../../../hooks/useVenues';
import type { ScreenProps } from '../../../../navigation/types';
import { isAwaited } from '../../../../store/locate';
import LocationNotice from '../LocationNotice';
import type { ShopStart } from '../routes';
import PlaceList from './PlaceList';
import SearchOutcome from './SearchOutcome';

export default function HereNowScreen({ navigation }: ScreenProps<'HereNow'>): ReactElement {
  const words = useStrings().hereNow;
  const book = useBook();
  const { night, shop: tonight } = useTonight();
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

  const sections = useMemo(
    () => placeSections(book, ownShopsHere(book, { position, text, tonight }), venues.data ?? []),
    [book, position, text, tonight, venues.data],
  );
  const listed = sections.length > 0;
  const reach = !nearby && isVenueText(text) ? words.countrywide : words.status[fix.status];

  function type(typed: string): void {
    setText(typed);
    if (!isVenueText(typed)) setWidened(false);
  }

  const refresh = (): Promise<unknown> =>
    Promise.all([lookAgain(), venues.isError && venues.refetch()]);
  const addShop = (start: ShopStart): void =>
    navigation.navigate('ShopEdit', {
      ...start,
      position,
      fixAwaited: isAwaited(fix.status),
      hereOn: night,
    });

  return (
    <Screen
      variant="list"
      header={
        <Header
          title={words.title}
          // Beneath the user's own shops, the failure might be out of sight.
          subtitle={venues.isLoadingError && listed ? words.offline.title : reach}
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

          title={words.enterMyself}
          onPress={() => addShop({ name: text.trim() })}
        />
      }
    >
      <PlaceList
        position={position}
        text={text}
        sections={sections}
        above={<LocationNotice padded status={fix.status} onRetry={lookAgain} />}
        below={
          <SearchOutcome
            status={fix.status}
            venues={venues}
            named={isVenueText(text)}
            nearby={nearby}
            listed={listed}
            onWiden={() => setWidened(true)}
          />
        }
        onVenue={(venue) => addShop({ venue })}
        onRefresh={refresh}
      />
    </Screen>
  );
}
