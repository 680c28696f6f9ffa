import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';

interface Props {
  gap?: keyof typeof space;
  centered?: boolean;
  children: ReactNode;
}

/** Children at their own width, wrapping onto further lines. */
export default function Inline({ gap = 'sm', centered, children }: Props): ReactElement {
  return (
    <View style={[styles.line, { gap: space[gap] }, centered && styles.centered]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  centered: { justifyContent: 'center' },
});
