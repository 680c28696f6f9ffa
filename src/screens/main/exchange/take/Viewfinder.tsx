import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Banner } from '../../../../components/ui';
import { colors, corners, space, tones } from '../../../../theme';

// A square of 70 in the middle of a 100 box. The shade reaches well past the box, whatever the shape.
const SHADE = 'M-500-500H600V600H-500Z M15 15H85V85H15Z';
const BRACKETS = 'M15 26V15H26 M74 15H85V26 M85 74V85H74 M26 85H15V74';

interface Props {
  problem?: string;
  /** The camera's picture. */
  children: ReactNode;
}

export default function Viewfinder({ problem, children }: Props): ReactElement {
  return (
    <View style={styles.stage}>
      {children}
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Path d={SHADE} fill={colors.scrim} fillRule="evenodd" />
        <Path d={BRACKETS} fill="none" stroke={problem ? tones.danger : tones.accent} />
      </Svg>
      {problem ? (
        <View style={styles.notice}>
          <Banner tint="danger" message={problem} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', justifyContent: 'flex-end', backgroundColor: colors.black },
  notice: { margin: space.lg, borderRadius: corners.control, backgroundColor: colors.page },
});
