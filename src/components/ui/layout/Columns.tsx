import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { useLargeText } from './useLargeText';

interface Props {
  gap?: keyof typeof space;
  children: ReactNode;
}

/** Children side by side at equal widths, or stacked when the phone's text is large. */
export default function Columns({ gap = 'md', children }: Props): ReactElement {
  const stacked = useLargeText();
  return (
    <View style={[!stacked && styles.row, { gap: space[gap] }]}>
      {Children.map(children, (child) =>
        child ? <View style={!stacked && styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
