import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import TextEntry from '../../src/components/ui/fields/TextEntry';
import KeyboardInsetView from '../../src/components/ui/layout/KeyboardInsetView';

const OPEN_KEYBOARD = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 } };

const emitKeyboardEvents = (change: 'Show' | 'Hide') =>
  act(async () => {
    DeviceEventEmitter.emit(`keyboardWill${change}`, OPEN_KEYBOARD);
    DeviceEventEmitter.emit(`keyboardDid${change}`, OPEN_KEYBOARD);
  });

/** Renders the view with its bottom edge at y = 800. */
async function renderInsetView() {
  await renderAsync(<KeyboardInsetView>{null}</KeyboardInsetView>);
  const nativeEvent = { layout: { x: 0, y: 100, width: 390, height: 700 } };
  await act(async () => fireEvent(screen.root, 'layout', { nativeEvent, persist: jest.fn() }));
}

afterEach(() => emitKeyboardEvents('Hide'));

test('a screen ends above the keyboard', async () => {
  await renderInsetView();
  await emitKeyboardEvents('Show');
  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});

test('a screen has its full height again once the keyboard closes', async () => {
  await renderInsetView();
  await emitKeyboardEvents('Show');
  await emitKeyboardEvents('Hide');
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

// iOS emits keyboardWillShow again whenever the focus moves.
if (Platform.OS === 'android') {
  test('a screen that opens under an open keyboard ends above it', async () => {
    await emitKeyboardEvents('Show');
    await renderInsetView();
    expect(screen.root).toHaveStyle({ paddingBottom: 300 });
  });
}

test('a field for an ID opens a Latin keyboard', async () => {
  await renderAsync(<TextEntry keyboardType="ascii-capable" value="" onChangeText={jest.fn()} />);
  const expected = Platform.select({ ios: 'ascii-capable', android: 'visible-password' });
  expect(screen.root).toHaveProp('keyboardType', expected);
});
