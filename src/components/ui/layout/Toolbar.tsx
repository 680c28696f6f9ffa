import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../../theme';

interface Props {
  children: ReactNode;
}

/** The strip of controls between a header and its list. */
export default function Toolbar({ children }: Props): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
});
