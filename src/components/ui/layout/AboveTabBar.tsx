import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKit } from '../KitContext';

interface Props {
  children: ReactNode;
}

/** A footer that stands on the tab bar. Toasts rise above it, or their Undo would cover its button. */
export default function AboveTabBar({ children }: Props): ReactElement {
  const { overlays } = useKit();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      const raise = (by: number): void =>
        overlays.setState(({ toastLift }) => ({ toastLift: toastLift + by }));
      raise(height);
      return () => raise(-height);
    }, [overlays, height]),
  );
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
  );
}
