import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, corners } from '../../../theme';

const MAX_SIDE = 300;

/** Our codes are 25 modules wide or more, so this leaves the four blank ones that scanners need. */
const CODE_SHARE = 25 / (25 + 2 * 4);

interface Props {
  value: string;
  label: string;
}

export default function QrView({ value, label }: Props): ReactElement {
  const [side, setSide] = useState(MAX_SIDE);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, { height: side }]}
      onLayout={({ nativeEvent }) => setSide(nativeEvent.layout.width || MAX_SIDE)}
    >
      <QRCode
        value={value}
        size={Math.floor(side * CODE_SHARE)}
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    maxWidth: MAX_SIDE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.card,
    backgroundColor: colors.white,
  },
});
