import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, tones } from '../../../theme';

/** The blue wash and its diagonal hairline, filling the parent. */
export default memo(function Wash(): ReactElement {
  // Screens lower in a stack stay mounted, so a shared id could point at a hidden gradient.
  const id = `wash${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0.7">
            <Stop offset="0" stopColor={colors.page} />
            <Stop offset="0.5" stopColor={colors.wash} />
            <Stop offset="1" stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
        <Line
          x1="0"
          y1="42%"
          x2="100%"
          y2="42%"
          transform="skewY(-7)"
          stroke={tones.accent}
          strokeOpacity={0.16}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
