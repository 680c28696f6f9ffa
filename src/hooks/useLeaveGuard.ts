import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../components/ui';
import { useStrings } from '../context/LanguageContext';

export interface LeaveGuard {
  /** Leaves without the question, once: `go` must take the screen off its stack. */
  leave(go: () => unknown): Promise<void>;
  hasLeft(): boolean;
}

/** Asks before a screen with changes is left, whether by button, swipe or Android's back. */
export function useLeaveGuard(changed: boolean, tidyUp?: () => Promise<void>): LeaveGuard {
  const { actions, forms } = useStrings();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const left = useRef(false);

  async function leave(go: () => unknown): Promise<void> {
    if (left.current) return;
    left.current = true;
    try {
      await tidyUp?.();
      await go();
    } catch (error) {
      left.current = false;
      throw error;
    }
  }

  usePreventRemove(changed, async ({ data }) => {
    const go = (): void => navigation.dispatch(data.action);
    if (left.current) return go();
    const discard = await confirm({
      ...forms.discard,
      choices: [{ value: true, title: actions.discard, variant: 'danger' }],
      cancelTitle: actions.keepEditing,
    });
    if (discard) await leave(go);
  });

  return { leave, hasLeft: () => left.current };
}
