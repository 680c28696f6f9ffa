import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { textLength } from '../../../../domain/text';
import { maxTextScales, presets, sizes, space } from '../../../theme';
import type { IconName } from '../text/Icon';
import Field, { type FieldProps } from './Field';
import Frame from './Frame';
import TextEntry, { type TextEntryProps } from './TextEntry';

export interface TextFieldProps extends FieldProps, Omit<TextEntryProps, 'style'> {
  /** Shows a counter near the limit. Typing past it is allowed; saving reports it. */
  limit?: number;
  icon?: IconName;
  /** Large and spaced, for a code that is checked character by character. */
  code?: boolean;
  /** A bare `IconButton` at the end of the box. */
  trailing?: ReactNode;
}

export default function TextField({
  label,
  hint,
  error,
  limit,
  icon,
  code,
  trailing,
  onFocusChange,
  ...entry
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} count={textLength(entry.value)} limit={limit}>
      <Frame icon={icon} focused={focused} invalid={Boolean(error)}>
        <TextEntry
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          onFocusChange={(now) => {
            setFocused(now);
            onFocusChange?.(now);
          }}
          maxFontSizeMultiplier={code ? maxTextScales.code : undefined}
          style={[entry.multiline && styles.multiline, code && styles.code]}
          {...entry}
        />
        {trailing}
      </Frame>
    </Field>
  );
}

const styles = StyleSheet.create({
  code: { ...presets.en.code, lineHeight: undefined, minHeight: sizes.row },
  multiline: {
    minHeight: 2 * sizes.control,
    maxHeight: 4 * sizes.control,
    paddingVertical: space.md,
    lineHeight: space.xxl,
    textAlignVertical: 'top',
  },
});
