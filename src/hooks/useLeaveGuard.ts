import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../components/ui';
import { useStrings } from '../context/LanguageContext';

export interface LeaveGuard {
  /** Runs `navigate`, which should remove the screen from its stack, once and without asking. */
  leave(navigate: () => unknown): Promise<void>;
  hasLeft(): boolean;
}

/** Asks before a screen with changes is removed, whether by button, swipe or Android's back. */
export function useLeaveGuard(isDirty: boolean, cleanUp?: () => Promise<void>): LeaveGuard {
  const { actions, forms } = useStrings();
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const confirm = useConfirm();
  const isLeaving = useRef(false);

  async function leave(navigate: () => unknown): Promise<void> {
    if (isLeaving.current) return;
    isLeaving.current = true;
    try {
      await cleanUp?.();
      await navigate();
    } finally {
      // The screen stays if `navigate` throws, or if another form's guard blocks the action.
      isLeaving.current = !navigation.getState()?.routes.some(({ key }) => key === routeKey);
    }
  }

  usePreventRemove(isDirty, async ({ data }) => {
    const dispatchAction = (): void => navigation.dispatch(data.action);
    if (isLeaving.current) return dispatchAction();
    const shouldDiscard = await confirm({
      ...forms.discard,
      choices: [{ value: true, title: actions.discard, variant: 'danger' }],
      cancelTitle: actions.keepEditing,
    });
    if (shouldDiscard) await leave(dispatchAction);
  });

  return { leave, hasLeft: () => isLeaving.current };
}
