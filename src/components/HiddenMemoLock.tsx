import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStrings } from '../context/LanguageContext';
import { useLock } from '../hooks/useLock';
import { Card, ListRow, Stack, Text } from './ui';

interface Props {
  /** Shown while locked, so that a form can say why it won't save. */
  problem?: string;
  /** Mounted only while the lock is open. */
  children: ReactNode;
}

/** Looks the same with or without a memo behind it: the person it is about may be watching. */
export default function HiddenMemoLock({ problem, children }: Props): ReactElement {
  const { actions, fields, forms } = useStrings();
  const { open, unlock, lock } = useLock();

  // iOS shows a live picture of the app in its switcher, before the app counts as left.
  useEffect(() => {
    if (!open) return;
    const switching = AppState.addEventListener(
      'change',
      (state) => state === 'inactive' && lock(),
    );
    return () => switching.remove();
  }, [open, lock]);

  return (
    <Card rows>
      <ListRow
        icon={open ? 'lock-open-outline' : 'lock-closed-outline'}
        title={fields.hiddenMemo}
        subtitle={forms.hiddenMemo.promise}
        detail={open ? undefined : problem}
        aria-label={open ? forms.hiddenMemo.hide : forms.hiddenMemo.show}
        accessibilityHint={problem}
        trailing={
          <Text preset="label" tone="accent">
            {open ? actions.hide : actions.show}
          </Text>
        }
        onPress={open ? lock : unlock}
      />
      {open && <Stack padded>{children}</Stack>}
    </Card>
  );
}
