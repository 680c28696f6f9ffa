import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../../context/LanguageContext';
import { colors, corners, sizes, space } from '../../../theme';
import IconButton from '../controls/IconButton';
import Text from '../text/Text';

const RISE_MS = 160;
const MAX_WIDTH = 440;

export interface PanelProps {
  /** May hold what the user typed. */
  title: string;
  /** Pinned beneath the content, which scrolls. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling and margins to the children, as a long list needs. */
  list?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** What every sheet looks like: a panel that rises over a scrim and stays above the keyboard. */
export default function Panel({
  title,
  footer,
  list,
  onClose,
  children,
}: PanelProps): ReactElement {
  const { actions } = useStrings();
  const insets = useSafeAreaInsets();
  const [risen] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const rise = Animated.timing(risen, {
      toValue: 1,
      duration: RISE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    rise.start();
    return () => rise.stop();
  }, [risen]);

  const translateY = risen.interpolate({ inputRange: [0, 1], outputRange: [space.xxl, 0] });
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.stage, { paddingTop: insets.top + space.xxl }]}
    >
      <Animated.View style={[styles.scrim, { opacity: risen }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          list && styles.fill,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} preset="lead" numberOfLines={4} style={styles.fill}>
            {title}
          </Text>
          <IconButton variant="bare" icon="close" label={actions.close} onPress={onClose} />
        </View>
        {list ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    backgroundColor: colors.sheet,
    borderTopWidth: sizes.border,
    borderColor: colors.strongBorder,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
