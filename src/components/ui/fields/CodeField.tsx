import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CodeField as Cells } from 'react-native-confirmation-code-field';
import { CODE_LENGTH, normalizeCode } from '../../../../domain/wire/auth';
import { sizes, space } from '../../../theme';
import Text from '../text/Text';
import Field, { type FieldProps } from './Field';
import Frame from './Frame';

interface Props extends FieldProps {
  value: string;
  /** Reports plain digits, however they were typed or pasted. */
  onChangeText(code: string): void;
  onComplete?(code: string): void;
}

export default function CodeField({
  value,
  onChangeText,
  onComplete,
  ...field
}: Props): ReactElement {
  function change(typed: string): void {
    const code = normalizeCode(typed).replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete?.(code);
  }

  return (
    <Field {...field}>
      <Cells
        aria-label={field.label}
        autoFocus
        // With the caret hidden, a long press on the empty field offers no Paste.
        caretHidden={value !== ''}
        cellCount={CODE_LENGTH}
        // The library's own limit would cut a pasted "123 456" short.
        maxLength={undefined}
        value={value}
        onChangeText={change}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <Frame key={index} focused={isFocused} invalid={Boolean(field.error)} style={styles.cell}>
            <Text aria-hidden preset="name">
              {symbol}
            </Text>
          </Frame>
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.sm },
  cell: { flex: 1, justifyContent: 'center', minHeight: sizes.control + space.sm },
});
