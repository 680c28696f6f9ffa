import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import type { Signals } from '../signals';
import { isSystemPromptShowing } from './systemPrompt';

// Left alone, NetInfo tests the connection by calling a Google address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

const STATE_UNDER_PROMPT = Platform.OS === 'android' ? 'background' : 'inactive';

function onlyChanges(
  listener: (value: boolean) => void,
  initial?: boolean,
): (value: boolean) => void {
  let last = initial;
  return (value) => {
    const changed = last !== undefined && last !== value;
    last = value;
    if (changed) listener(value);
  };
}

export const signals: Signals = {
  onConnection(listener) {
    const report = onlyChanges(listener);
    return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
  },
  onForeground(listener) {
    const report = onlyChanges(listener, AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => {
      // `inactive` is also the iOS app switcher, where an open hidden memo must not be on show.
      report(state === 'active' || (state === STATE_UNDER_PROMPT && isSystemPromptShowing()));
    });
    return () => subscription.remove();
  },
};
