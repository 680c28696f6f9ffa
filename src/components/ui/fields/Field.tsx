import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import Text from '../text/Text';
import { useAnnouncement } from '../text/useAnnouncement';

/** The counter stays out of the way until this share of the limit is used. */
const COUNT_FROM = 0.7;

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface Props extends FieldProps {
  count?: number;
  limit?: number;
  children: ReactNode;
}

/** A label over a control or a read-only value, with its hint or error beneath. */
export default function Field({
  label,
  hint,
  error,
  count = 0,
  limit = Infinity,
  children,
}: Props): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <View style={styles.top}>
        <Text preset="label" tone="secondary" style={styles.label}>
          {label}
        </Text>
        {count >= limit * COUNT_FROM && (
          <Text
            preset="caption"
            tone={count > limit ? 'danger' : 'faint'}
          >{`${count} / ${limit}`}</Text>
        )}
      </View>
      {children}
      {error ? (
        <Text role="alert" preset="small" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text preset="caption" tone="faint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
