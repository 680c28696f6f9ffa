import { useEffect, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { colors, shadows, space, surfaces, tints } from '../../../theme';
import { DOUBLE_TAP_MS } from '../controls/useSingleTap';
import TextButton from '../controls/TextButton';
import { tintIcons } from '../display/tintIcons';
import { useKit } from '../KitContext';
import Icon from '../text/Icon';
import Text from '../text/Text';
import { useAnnouncement } from '../text/useAnnouncement';

const GLANCE_MS = 3000;
const READ_AND_ACT_MS = 8000;

/** Clears the tab bar, or a pinned footer. */
const LIFT = 84;

export default function Toaster(): ReactElement {
  const { overlays, clock } = useKit();
  const { bottom } = useSafeAreaInsets();
  const toast = useStore(overlays, (state) => state.toast);
  const lift = useStore(overlays, (state) => LIFT + state.toastLift);
  const { message, action, followUp, tint = 'good' } = toast ?? {};
  const stay = action || tint !== 'good' ? READ_AND_ACT_MS : GLANCE_MS;

  // A toast may appear under the thumb, and the second half of a double tap mustn't land on its Undo.
  const [settled, setSettled] = useState<typeof toast>();
  useEffect(
    () => toast?.action && clock.after(DOUBLE_TAP_MS, () => setSettled(toast)),
    [toast, clock],
  );

  useAnnouncement(message);
  useEffect(
    () => toast && clock.after(stay, () => overlays.setState({ toast: undefined })),
    [toast, stay, clock, overlays],
  );

  // Always mounted, since it only learns of a keyboard that opens while it is.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.stage}>
      {toast && (
        <View
          style={[
            styles.toast,
            toast !== settled && styles.passThrough,
            { marginBottom: bottom + lift },
          ]}
        >
          <Icon name={tintIcons[tint]} tone={tints[tint].tone} />
          <View style={styles.body}>
            <Text
              role={tint === 'danger' ? 'alert' : 'status'}
              preset="smallStrong"
              style={styles.message}
            >
              {message}
            </Text>
            <View style={styles.offers}>
              {[followUp, action].map(
                (offer) =>
                  offer && (
                    <TextButton
                      key={offer.title}
                      {...offer}
                      tone="ember"
                      onPress={() => {
                        overlays.setState({ toast: undefined });
                        return offer.onPress();
                      }}
                    />
                  ),
              )}
            </View>
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    ...surfaces.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    backgroundColor: colors.toast,
    borderColor: colors.strongBorder,
    boxShadow: shadows.raised,
  },
  passThrough: { pointerEvents: 'none' },
  // Long actions drop beneath the message instead of squeezing it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
  message: { flexGrow: 1, flexBasis: '45%', paddingVertical: space.md },
  offers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
    columnGap: space.lg,
  },
});
