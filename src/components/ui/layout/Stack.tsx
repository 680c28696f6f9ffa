import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';

interface Props {
  gap?: keyof typeof space;
  centered?: boolean;
  /** The page's margin all round, for what sits above or below the rows of a list. */
  padded?: boolean;
  children: ReactNode;
}

export default function Stack({ gap = 'md', centered, padded, children }: Props): ReactElement {
  return (
    <View style={[{ gap: space[gap] }, centered && styles.centered, padded && styles.padded]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  padded: { padding: space.lg },
});
