import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';

interface Props {
  children: ReactNode;
}

/** Runs rows from edge to edge of a card, sheet or page, and hides the last one's divider. */
export default function Rows({ children }: Props): ReactElement {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.lg, overflow: 'hidden' },
});
