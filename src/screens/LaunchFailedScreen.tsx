import type { ReactElement } from 'react';
import { ErrorState, Screen } from '../components/ui';
import { useStrings } from '../context/LanguageContext';
import type { LaunchFailure } from '../hooks/useLaunch';

interface Props {
  failure?: LaunchFailure;
  onRetry(): void;
}

export default function LaunchFailedScreen({ failure, onRetry }: Props): ReactElement {
  const { notices } = useStrings();
  return (
    <Screen>
      {failure === 'newerData' ? (
        <ErrorState icon="arrow-up-circle-outline" {...notices.newerData} />
      ) : (
        <ErrorState {...notices.unreadable} onRetry={onRetry} />
      )}
    </Screen>
  );
}
