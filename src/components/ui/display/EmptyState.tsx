import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tint } from '../../../theme';
import Stack from '../layout/Stack';
import type { IconName } from '../text/Icon';
import Text from '../text/Text';
import IconWell from './IconWell';

interface Props {
  icon: IconName;
  tint?: Tint;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export default function EmptyState({ icon, tint, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <IconWell icon={icon} tint={tint} size="large" />
      <View style={styles.wide}>
        <Stack gap="xs">
          <Text preset="lead" centered>
            {title}
          </Text>
          {message ? (
            <Text tone="secondary" centered>
              {message}
            </Text>
          ) : null}
        </Stack>
        {children ? <Stack gap="sm">{children}</Stack> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xxl,
  },
  wide: { alignSelf: 'stretch', gap: space.xl },
});
