import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKit } from '../KitContext';
import { DOUBLE_TAP_MS } from './useSingleTap';

interface Props {
  /** Changes when other controls move under the thumb. Left out, it is on appearing that they do. */
  after?: string | number | boolean;
  fill?: boolean;
  children: ReactNode;
}

/** Controls that a tap has just put where it landed don't take the second half of a double tap. */
export default function Settling({ after, fill, children }: Props): ReactElement {
  const { clock } = useKit();
  const [{ seen, resting }, setState] = useState({ seen: after, resting: after === undefined });
  if (after !== seen) setState({ seen: after, resting: true });
  useEffect(
    () =>
      resting ? clock.after(DOUBLE_TAP_MS, () => setState({ seen, resting: false })) : undefined,
    [clock, seen, resting],
  );
  return <View style={[fill && styles.fill, resting && styles.untouchable]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
