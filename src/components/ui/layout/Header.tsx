import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../../context/LanguageContext';
import { colors, sizes, space } from '../../../theme';
import IconButton from '../controls/IconButton';
import Text from '../text/Text';
import Wash from './Wash';

interface Props {
  title: string;
  /** The title is something the user typed, such as a nickname. */
  typed?: boolean;
  /** Puts a long title beneath the buttons, where it has the whole width and is never cut. */
  wide?: boolean;
  eyebrow?: string;
  subtitle?: string;
  /** A large `Avatar`. The titles are then centred beneath it. */
  portrait?: ReactNode;
  /** `IconButton`s. */
  actions?: ReactNode;
  onBack?(): void;
  children?: ReactNode;
}

export default function Header({
  title,
  typed,
  wide,
  eyebrow,
  subtitle,
  portrait,
  actions,
  onBack,
  children,
}: Props): ReactElement {
  const strings = useStrings();
  const { top } = useSafeAreaInsets();
  const centered = Boolean(portrait);
  const beneath = centered || wide;
  const titles = (
    <View>
      {eyebrow ? (
        <Text preset="label" tone="accent" centered={centered}>
          {eyebrow}
        </Text>
      ) : null}
      <Text
        role="heading"
        preset={typed ? 'name' : 'title'}
        centered={centered}
        numberOfLines={beneath ? undefined : 3}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text
          preset="small"
          tone="secondary"
          centered={centered}
          numberOfLines={beneath ? undefined : 2}
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  return (
    <View style={[styles.header, { paddingTop: top + space.lg }]}>
      <Wash />
      <View style={[styles.bar, centered && styles.portraitBar]}>
        {centered && <View style={styles.portrait}>{portrait}</View>}
        {onBack && <IconButton icon="chevron-back" label={strings.actions.back} onPress={onBack} />}
        <View style={styles.middle}>{!beneath && titles}</View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      {beneath && titles}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.md,
    padding: space.lg,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.target },
  portraitBar: { alignItems: 'flex-start', minHeight: sizes.avatar.large },
  portrait: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
  middle: { flex: 1 },
  actions: { flexDirection: 'row', gap: space.sm },
});
