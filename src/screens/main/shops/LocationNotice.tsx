import type { ReactElement } from 'react';
import { Banner, Stack } from '../../../components/ui';
import { useServices } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import type { Fix } from '../../../store/locate';

interface Props {
  status: Fix['status'] | undefined;
  /** Has a margin, for the top of a list. */
  padded?: boolean;
  onRetry(): unknown;
}

/** Says why there is no position, and offers the remedy. */
export default function LocationNotice({ status, padded, onRetry }: Props): ReactElement | null {
  const { actions, hereNow } = useStrings();
  const { system } = useServices();
  if (status !== 'denied' && status !== 'approximate' && status !== 'missing') return null;

  const remedy =
    status === 'missing'
      ? { title: actions.retry, onPress: onRetry }
      : { title: actions.openSettings, onPress: system.openSettings };
  return (
    <Stack padded={padded}>
      <Banner icon="location-outline" message={hereNow.noPosition[status]} action={remedy} />
    </Stack>
  );
}
