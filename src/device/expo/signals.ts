import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import type { Signals } from '../signals';
import { isSystemPromptShowing } from './systemPrompt';

// Left alone, NetInfo tests the connection by calling a Google address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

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
      // Under a prompt, iOS reports `inactive`.
      const underPrompt = Platform.OS === 'android' && isSystemPromptShowing();
      report(state !== 'background' || underPrompt);
    });
    return () => subscription.remove();
  },
};
