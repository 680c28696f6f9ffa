import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ErrorState, Screen } from '../components/ui';
import { useStrings } from '../context/LanguageContext';

export default function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { notices } = useStrings();
  return (
    <Screen>
      <ErrorState message={notices.crashed} onRetry={resetErrorBoundary} />
    </Screen>
  );
}
