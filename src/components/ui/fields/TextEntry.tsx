import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { inputText, sizes, space, tones } from '../../../theme';

/** Android ignores `ascii-capable`, and a Japanese keyboard would then open in kana mode. */
const ASCII_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export interface TextHandle {
  focus(): void;
  blur(): void;
}

export interface TextEntryProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'maxLength' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  /** Hand back what `onChangeText` reports, at once and unchanged. Any other value replaces the text. */
  value: string;
  onChangeText(text: string): void;
  onFocusChange?(focused: boolean): void;
  ref?: Ref<TextHandle>;
}

/**
 * Japanese input on iOS breaks if the text is rewritten or capped while it is being composed. So
 * the native input owns its text, and only a value that didn't come from typing is put into it.
 */
export default function TextEntry({
  value,
  onChangeText,
  onFocusChange,
  style,
  autoFocus,
  keyboardType,
  ref,
  ...rest
}: TextEntryProps): ReactElement {
  const input = useRef<TextInput>(null);
  const [shown, setShown] = useState(value);
  const [start, setStart] = useState({ text: value, generation: 0 });
  const [clearings, setClearings] = useState(0);

  if (value !== shown) {
    setShown(value);
    // Emptying keeps the keyboard up. Other text needs a new input to start from it.
    if (value === '') setClearings(clearings + 1);
    else setStart({ text: value, generation: start.generation + 1 });
  }

  useLayoutEffect(() => {
    if (clearings > 0) input.current?.clear();
  }, [clearings]);

  // A replaced input loses the focus without reporting it.
  const reportReplaced = useEffectEvent(() => onFocusChange?.(false));
  useLayoutEffect(() => {
    if (start.generation > 0) reportReplaced();
  }, [start]);

  useImperativeHandle(
    ref,
    () => ({ focus: () => input.current?.focus(), blur: () => input.current?.blur() }),
    [],
  );

  return (
    <TextInput
      key={start.generation}
      ref={input}
      defaultValue={start.text}
      autoFocus={autoFocus && start.generation === 0}
      onChangeText={(text) => {
        setShown(text);
        onChangeText(text);
      }}
      onFocus={() => onFocusChange?.(true)}
      onBlur={() => onFocusChange?.(false)}
      keyboardType={keyboardType === 'ascii-capable' ? ASCII_KEYBOARD_TYPE : keyboardType}
      keyboardAppearance="dark"
      placeholderTextColor={tones.faint}
      selectionColor={tones.accent}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // The frame around it shows the focus.
  input: {
    ...inputText,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: tones.main,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
