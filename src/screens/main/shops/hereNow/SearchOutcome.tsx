import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Venue } from '../../../../../domain/wire/venue';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Stack,
  Text,
} from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useRetryOnReconnect } from '../../../../hooks/useRetryOnReconnect';
import { useVenueCredits } from '../../../../hooks/useVenueCredits';
import { isAwaited, type Fix } from '../../../../store/locate';
import VenueCredits from '../venues/VenueCredits';

interface Props {
  status: Fix['status'];
  venues: UseQueryResult<Venue[]>;
  /** Enough is typed to search by. */
  named: boolean;
  /** The search keeps within the radius. */
  nearby: boolean;
  /** Some place, saved or not, is listed above. */
  listed: boolean;
  onWiden(): void;
}

/** Ends the list with how the search for venues stands, and what to do next. */
export default function SearchOutcome({
  status,
  venues,
  named,
  nearby,
  listed,
  onWiden,
}: Props): ReactElement {
  const { actions, hereNow: words } = useStrings();
  const credits = useVenueCredits();
  useRetryOnReconnect(credits);
  // Before there is anything to search by, the credits tell whether the server is within reach.
  const call = named || nearby ? venues : credits;
  const found = Boolean(venues.data?.length);

  if (venues.isLoadingError && listed) {
    const retry = { title: actions.retry, onPress: venues.refetch };
    return (
      <Stack padded>
        <Banner icon="cloud-offline-outline" message={words.offline.message} action={retry} />
      </Stack>
    );
  }
  if (call.isLoadingError)
    return <ErrorState icon="cloud-offline-outline" {...words.offline} onRetry={call.refetch} />;
  if (venues.isFetching && !found) return <LoadingState message={words.searching} />;
  if (!named && !nearby) {
    if (isAwaited(status))
      return <LoadingState message={status === 'slow' ? words.slow : words.locating} />;
    if (!listed) return <EmptyState icon="search-outline" tint="neutral" {...words.typeToSearch} />;
    return (
      <Stack padded>
        <Text preset="small" tone="secondary" centered>
          {words.elsewhere}
        </Text>
      </Stack>
    );
  }

  const widen = named && nearby && (
    <Button variant="tinted" icon="search" title={words.widen} onPress={onWiden} />
  );
  if (found || (named && listed)) {
    return (
      <>
        {widen && <Stack padded>{widen}</Stack>}
        {found && <VenueCredits lines={8} />}
      </>
    );
  }
  if (!named)
    return <EmptyState icon="moon-outline" tint="neutral" {...words.nothingNearby(listed)} />;
  return (
    <EmptyState
      icon="search-outline"
      tint="neutral"
      {...(nearby ? words.noMatchNearby : words.noMatch)}
    >
      {widen}
    </EmptyState>
  );
}
