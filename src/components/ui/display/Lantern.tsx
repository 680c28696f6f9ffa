import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { shadows, sizes, surfaces } from '../../../theme';

/** Najimi's mark, lit. */
export default function Lantern(): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Image source={require('../../../../assets/splash-icon.png')} style={styles.mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...surfaces.card, alignSelf: 'center', boxShadow: shadows.halo },
  mark: { width: sizes.avatar.large, height: sizes.avatar.large },
});
