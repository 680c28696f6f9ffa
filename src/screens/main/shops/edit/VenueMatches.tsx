import { useState, type ReactElement } from 'react';
import type { Position } from '../../../../../domain/geo';
import { distanceTo } from '../../../../../domain/hereNow';
import type { Venue } from '../../../../../domain/wire/venue';
import { Card, Inline, TextButton } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import VenueCredits from '../venues/VenueCredits';
import VenueRow from '../venues/VenueRow';

/** About as many as show between the name and the keyboard. */
const AT_FIRST = 4;

interface Props {
  venues: readonly Venue[];
  from: Position | undefined;
  onPick(venue: Venue): void;
  onDismiss(): void;
}

export default function VenueMatches({
  venues,
  from,
  onPick,
  onDismiss,
}: Props): ReactElement | null {
  const { lookup } = useStrings().shops;
  const [all, setAll] = useState(false);
  if (venues.length === 0) return null;

  const shown = all ? venues : venues.slice(0, AT_FIRST);
  const more = venues.length - shown.length;
  return (
    <Card rows>
      {shown.map((venue) => (
        <VenueRow
          key={venue.placeId}
          venue={venue}
          distance={distanceTo(venue, from)}
          onPress={() => onPick(venue)}
        />
      ))}
      <Inline centered gap="xl">
        {more > 0 && (
          <TextButton icon="chevron-down" title={lookup.more(more)} onPress={() => setAll(true)} />
        )}
        <TextButton icon="close" tone="secondary" title={lookup.dismiss} onPress={onDismiss} />
      </Inline>
      <VenueCredits lines={2} />
    </Card>
  );
}
