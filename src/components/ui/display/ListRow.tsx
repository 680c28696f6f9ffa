import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { colors, sizes, space, type Tint, type Tone } from '../../../theme';
import type { PressHandler } from '../controls/action';
import Touchable from '../controls/Touchable';
import { useLargeText } from '../layout/useLargeText';
import Icon, { type IconName } from '../text/Icon';
import Text from '../text/Text';
import Avatar from './Avatar';
import Badge from './Badge';
import IconWell from './IconWell';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label' | 'accessibilityHint'
> {
  title: string;
  tone?: Tone;
  subtitle?: string;
  /** A third line, in the accent: why a search matched, or a birthday that is near. */
  detail?: string;
  /** Cuts each line short instead of wrapping it, as in a long list. */
  clipped?: boolean;
  /** The name whose initial leads the row. */
  avatar?: string;
  icon?: IconName;
  tint?: Tint;
  badge?: string;
  /** Large digits at the end. With `note` as their unit: 20 m. */
  numeral?: string;
  note?: string;
  /** At the end, and part of the row's own target. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** A control of its own, beside the row's target. */
  control?: ReactNode;
  /** Runs the whole width, beneath the row's target and its control. */
  beneath?: ReactNode;
  disabled?: boolean;
  onPress?: PressHandler;
  /** Further lines, beneath the others. */
  children?: ReactNode;
}

export default function ListRow({
  title,
  tone,
  subtitle,
  detail,
  clipped,
  avatar,
  icon,
  tint,
  badge,
  numeral,
  note,
  trailing,
  chevron,
  control,
  beneath,
  onPress,
  children,
  ...target
}: ListRowProps): ReactElement {
  // Large text needs the room that the avatar or icon would take.
  const large = useLargeText();
  const clippedLines = large ? 2 : 1;
  const lines = clipped ? clippedLines : undefined;
  const titleText = (
    <Text preset="strong" tone={tone} numberOfLines={lines}>
      {title}
    </Text>
  );
  const content = (
    <>
      {!large && avatar !== undefined && <Avatar name={avatar} />}
      {!large && icon && <IconWell icon={icon} tint={tint} />}
      <View style={styles.words}>
        {badge ? (
          <View style={[styles.titleLine, large && styles.wrapping]}>
            {titleText}
            <Badge title={badge} />
          </View>
        ) : (
          titleText
        )}
        {subtitle ? (
          <Text preset="small" tone="secondary" numberOfLines={lines}>
            {subtitle}
          </Text>
        ) : null}
        {detail ? (
          <Text preset="small" tone="ember" numberOfLines={lines}>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {numeral || note ? (
        <View style={styles.end}>
          {numeral ? <Text preset="numeral">{numeral}</Text> : null}
          {note ? (
            <Text preset="caption" tone="faint">
              {note}
            </Text>
          ) : null}
        </View>
      ) : null}
      {trailing}
      {chevron && <Icon name="chevron-forward" size="small" tone="faint" />}
    </>
  );
  const body = [styles.body, control ? styles.besideControl : undefined];

  return (
    <View style={[styles.row, beneath ? styles.wrapping : undefined]}>
      {onPress ? (
        <Touchable onPress={onPress} style={body} pressedStyle={styles.pressed} {...target}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={body}>
          {content}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
      {beneath ? <View style={styles.beneath}>{beneath}</View> : null}
      <View style={styles.divider} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  besideControl: { paddingRight: space.sm },
  pressed: { backgroundColor: colors.glass },
  words: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  end: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs, maxWidth: '35%' },
  control: { maxWidth: '45%', paddingRight: space.lg, paddingVertical: space.sm },
  beneath: {
    width: '100%',
    marginTop: -space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  // Just outside the row, so that `Rows` clips the last one.
  divider: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: -sizes.border,
    height: sizes.border,
    backgroundColor: colors.glass,
  },
});
