import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, surfaces } from '../../../theme';
import type { Action } from '../controls/action';
import TextButton from '../controls/TextButton';
import IconWell from '../display/IconWell';
import type { IconName } from '../text/Icon';
import Text from '../text/Text';
import Rows from './Rows';

interface Props {
  title?: string;
  icon?: IconName;
  action?: Action;
  /** The children are `ListRow`s or `SwitchRow`s. */
  rows?: boolean;
  children: ReactNode;
}

export default function Card({ title, icon, action, rows, children }: Props): ReactElement {
  return (
    <View style={[styles.card, !rows && styles.padded]}>
      {title ? (
        <View style={[styles.heading, rows && styles.aboveRows]}>
          {icon && <IconWell icon={icon} size="small" />}
          <Text role="heading" aria-level={2} preset="heading" style={styles.title}>
            {title}
          </Text>
          {action && (
            <View style={styles.action}>
              <TextButton preset="label" {...action} />
            </View>
          )}
        </View>
      ) : null}
      {rows ? <Rows>{children}</Rows> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, paddingHorizontal: space.lg, overflow: 'hidden' },
  padded: { gap: space.md, paddingVertical: space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  aboveRows: { paddingTop: space.lg, paddingBottom: space.sm },
  title: { flex: 1 },
  action: { maxWidth: '45%', marginVertical: -space.sm },
});
