import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/AppContext';
import { useStrings } from '../context/LanguageContext';

export interface Lock {
  open: boolean;
  /** Asks for the phone's biometrics or passcode, and resolves with whether it opened. */
  unlock(): Promise<boolean>;
  lock(): void;
}

/** The lock on hidden memos. It closes when the user leaves the screen or the app. */
export function useLock(): Lock {
  const { forms } = useStrings();
  const services = useServices();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const lock = useCallback(() => setOpen(false), []);

  useEffect(() => (open ? services.shieldScreen() : undefined), [open, services]);
  useEffect(() => navigation.addListener('blur', lock), [navigation, lock]);
  useEffect(
    () => services.signals.onForeground((inForeground) => inForeground || lock()),
    [services, lock],
  );

  async function unlock(): Promise<boolean> {
    const passed = (await services.unlock(forms.hiddenMemo.prompt)) && navigation.isFocused();
    setOpen(passed);
    return passed;
  }

  return { open, unlock, lock };
}
