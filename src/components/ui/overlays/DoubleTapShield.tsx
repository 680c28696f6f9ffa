import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../controls/useSingleTap';
import { useKit } from '../KitContext';

/** Covers its parent for a moment, so that the tap which opened a question can't also answer it. */
export default function DoubleTapShield(): ReactElement | null {
  const { clock } = useKit();
  const [up, setUp] = useState(true);
  useEffect(() => clock.after(DOUBLE_TAP_MS, () => setUp(false)), [clock]);
  return up ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
