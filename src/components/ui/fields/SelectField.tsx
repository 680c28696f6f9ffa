import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStrings } from '../../../context/LanguageContext';
import { space } from '../../../theme';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';
import Icon, { type IconName } from '../text/Icon';
import Text from '../text/Text';
import Field, { type FieldProps } from './Field';
import Frame from './Frame';

interface Props extends FieldProps {
  /** The choice, in words. */
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  onClear?(): void;
}

/** A field whose value is chosen elsewhere, such as in a sheet. */
export default function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  onClear,
  ...field
}: Props): ReactElement {
  const { controls } = useStrings();
  const shown = value || placeholder || controls.notSet;
  const clear = value ? onClear : undefined;

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <Frame invalid={Boolean(field.error)}>
        <Touchable aria-label={`${field.label}: ${shown}`} onPress={open} style={styles.target}>
          {icon && <Icon name={icon} tone="faint" />}
          <Text tone={value ? 'main' : 'faint'} style={styles.value}>
            {shown}
          </Text>
          {!clear && <Icon name="chevron-down" size="small" tone="faint" />}
        </Touchable>
        {clear && (
          <IconButton
            variant="bare"
            icon="close-circle"
            label={controls.clearField(field.label)}
            onPress={clear}
          />
        )}
      </Frame>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  value: { flex: 1 },
});
