import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';

const FOOTER_HEIGHT = 96;
/** The library measures as if the form began at the top of the screen. */
const HEADER_HEIGHT = 136;

/** `Screen` already ends above the keyboard, so the library must add no inset for it. */
const NO_INSET = { bottom: 0 };

/**
 * Scrolls the focused field above the keyboard and the footer. `enableOnAndroid` stays off: Android's
 * ScrollView does this itself when `Screen` shrinks it, and the library would pad a second time.
 */
export default function FormScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      enableResetScrollToCoords={false}
      extraHeight={FOOTER_HEIGHT + HEADER_HEIGHT}
      contentInset={NO_INSET}
      {...props}
    />
  );
}
