import type { ReactElement } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';

const FOOTER_HEIGHT = 96;
const HEADER_HEIGHT = 136;

/** On iOS the library measures as if the form began at the top of the screen. */
const CLEARANCE = Platform.OS === 'ios' ? FOOTER_HEIGHT + HEADER_HEIGHT : FOOTER_HEIGHT;

/** `Screen` already ends above the keyboard, so the library need add no room for it. */
const NO_INSET = { bottom: 0 };

/** Brings the focused field clear of the keyboard and the footer that rides on it. */
export default function FormScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      enableOnAndroid
      enableResetScrollToCoords={false}
      extraHeight={CLEARANCE}
      contentInset={NO_INSET}
      {...props}
    />
  );
}
