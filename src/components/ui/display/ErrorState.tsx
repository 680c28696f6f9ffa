import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../../context/LanguageContext';
import type { PressHandler } from '../controls/action';
import Button from '../controls/Button';
import type { IconName } from '../text/Icon';
import { useAnnouncement } from '../text/useAnnouncement';
import EmptyState from './EmptyState';
import { tintIcons } from './tintIcons';

interface Props {
  title?: string;
  message?: string;
  icon?: IconName;
  onRetry?: PressHandler;
  /** Buttons for other ways forward. */
  children?: ReactNode;
}

export default function ErrorState({
  title,
  message,
  icon = tintIcons.warning,
  onRetry,
  children,
}: Props): ReactElement {
  const { actions, controls } = useStrings();
  const heading = title ?? controls.errorTitle;
  useAnnouncement(heading);
  return (
    <EmptyState icon={icon} tint="warning" title={heading} message={message}>
      {children}
      {onRetry && (
        <Button variant="secondary" icon="refresh" title={actions.retry} onPress={onRetry} />
      )}
    </EmptyState>
  );
}
