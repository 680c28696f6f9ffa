import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';

interface Props {
  children: ReactNode;
}

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardTop(): number {
  return Keyboard.metrics()?.screenY ?? Infinity;
}

/**
 * Android emits no keyboard event when focus moves between inputs, so a `KeyboardAvoidingView` that
 * mounts while the keyboard is open would never pad. This reads the current metrics instead.
 */
function AndroidInsetView({ children }: Props): ReactElement {
  const keyboardTop = useSyncExternalStore(subscribeToKeyboard, getKeyboardTop);
  const [viewBottom, setViewBottom] = useState(0);
  return (
    <View
      style={[styles.fill, { paddingBottom: Math.max(0, viewBottom - keyboardTop) }]}
      onLayout={({ nativeEvent: { layout } }) => setViewBottom(layout.y + layout.height)}
    >
      {children}
    </View>
  );
}

/** Fills its parent, which must start at the top of the screen, and ends above the keyboard. */
export default function KeyboardInsetView({ children }: Props): ReactElement {
  if (Platform.OS === 'android') return <AndroidInsetView>{children}</AndroidInsetView>;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
