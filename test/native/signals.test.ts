import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import { signals } from '../../src/device/expo/signals';
import { withSystemPrompt } from '../../src/device/expo/systemPrompt';

const [netInfoSettings] = NetInfo.configure.mock.lastCall;

function watchForeground() {
  const heard = [];
  signals.onForeground((inForeground) => heard.push(inForeground));
  const [, become] = AppState.addEventListener.mock.lastCall;
  return { heard, become };
}

test('no third party is called to test the connection', () => {
  expect(netInfoSettings.reachabilityShouldRun()).toBe(false);
});

test('losing and regaining the connection is heard once each', () => {
  const heard = [];
  signals.onConnection((connected) => heard.push(connected));
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, true, true, false, false, true]) report({ isConnected });

  expect(heard).toEqual([false, true]);
});

test('leaving the app and coming back is heard once each', () => {
  const { heard, become } = watchForeground();
  for (const state of ['active', 'inactive', 'background', 'active']) become(state);

  expect(heard).toEqual([false, true]);
});

test('a system prompt isn’t leaving the app, even one that fails', async () => {
  const { heard, become } = watchForeground();
  const prompt = withSystemPrompt(async () => {
    become(Platform.OS === 'android' ? 'background' : 'inactive');
    throw new Error('no activity');
  });
  await expect(prompt).rejects.toThrow('no activity');
  become('active');
  expect(heard).toEqual([]);

  become('background');
  expect(heard).toEqual([false]);
});

if (Platform.OS === 'ios') {
  test('the app switcher counts as leaving, so that a hidden memo closes before it is pictured', () => {
    const { heard, become } = watchForeground();
    become('inactive');

    expect(heard).toEqual([false]);
  });
}
