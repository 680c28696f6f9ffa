import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../context/LanguageContext';
import { space, surfaces, tints, type Tint } from '../../../theme';
import type { Action, PressHandler } from '../controls/action';
import IconButton from '../controls/IconButton';
import TextButton from '../controls/TextButton';
import Icon, { type IconName } from '../text/Icon';
import Text from '../text/Text';
import { useAnnouncement } from '../text/useAnnouncement';
import { tintIcons } from './tintIcons';

interface Props {
  message: string;
  tint?: Tint;
  icon?: IconName;
  action?: Action;
  onDismiss?: PressHandler;
}

export default function Banner({
  message,
  tint = 'warning',
  icon = tintIcons[tint],
  action,
  onDismiss,
}: Props): ReactElement {
  const { actions } = useStrings();
  const { surface, tone } = tints[tint];
  const urgent = tint === 'danger';
  useAnnouncement(urgent ? message : undefined);
  return (
    <View style={[styles.banner, surface, onDismiss && styles.dismissible]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.body}>
        <Text role={urgent ? 'alert' : undefined} preset="small" tone={tone} style={styles.message}>
          {message}
        </Text>
        {action && <TextButton tone={tone} {...action} />}
      </View>
      {onDismiss && (
        <IconButton variant="bare" icon="close" label={actions.close} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...surfaces.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  dismissible: { paddingRight: 0 },
  // A long action drops beneath the message instead of squeezing it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
  message: { flexGrow: 1, flexBasis: '60%', paddingVertical: space.md },
});
