import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { addChips, isPastedList, suggestChips, unionChips } from '../../../../domain/chips';
import { LIMITS } from '../../../../domain/fields';
import { sameValue, textLength } from '../../../../domain/text';
import { useStrings } from '../../../context/LanguageContext';
import { sizes, space, type Tint } from '../../../theme';
import IconButton from '../controls/IconButton';
import Chip from '../display/Chip';
import Field, { type FieldProps } from './Field';
import Frame from './Frame';
import TextEntry, { type TextEntryProps } from './TextEntry';

const MAX_SUGGESTIONS = 8;

export interface ChipInputProps extends FieldProps, Pick<TextEntryProps, 'placeholder' | 'ref'> {
  value: readonly string[];
  /** Includes what is still being typed, so that saving at any moment loses nothing. */
  onChange(chips: string[]): void;
  /** The likeliest first. */
  suggestions?: readonly string[];
  tint?: Tint;
}

export default function ChipInput({
  value,
  onChange,
  suggestions = [],
  tint = 'accent',
  placeholder,
  ref,
  ...field
}: ChipInputProps): ReactElement {
  const { controls } = useStrings();
  const [focused, setFocused] = useState(false);
  const [draft, setDraft] = useState({ chips: value, typed: '' });
  // The draft says which part of the value is still text. A value set from outside is all chips.
  const { chips, typed } = sameValue(value, addChips(draft.chips, draft.typed))
    ? draft
    : { chips: value, typed: '' };
  const offered = suggestChips(suggestions, chips, typed).slice(0, MAX_SUGGESTIONS);

  function change(nextChips: readonly string[], nextTyped = ''): void {
    setDraft({ chips: nextChips, typed: nextTyped });
    onChange(addChips(nextChips, nextTyped));
  }

  const commit = (text: string): void => change(addChips(chips, text));

  return (
    <Field {...field} count={value.length} limit={LIMITS.chips}>
      <Frame focused={focused} invalid={Boolean(field.error)} style={styles.frame}>
        {chips.map((chip) => (
          <Chip
            key={chip}
            title={chip}
            tint={textLength(chip) > LIMITS.chip ? 'danger' : tint}
            onRemove={() =>
              change(
                chips.filter((other) => other !== chip),
                typed,
              )
            }
          />
        ))}
        <View style={styles.entry}>
          <TextEntry
            ref={ref}
            aria-label={field.label}
            aria-invalid={Boolean(field.error)}
            placeholder={placeholder ?? controls.chipPlaceholder}
            value={typed}
            onChangeText={(text) =>
              isPastedList(typed, text) ? commit(text) : change(chips, text)
            }
            onSubmitEditing={() => commit(typed)}
            onFocusChange={setFocused}
            blurOnSubmit={false}
            autoCapitalize="none"
            style={styles.input}
          />
          {typed.trim() !== '' && (
            <IconButton
              variant="bare"
              icon="return-down-back"
              label={controls.addChip(typed)}
              onPress={() => commit(typed)}
            />
          )}
        </View>
      </Frame>
      {offered.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionLine}
        >
          {offered.map((chip) => (
            <Chip key={chip} title={chip} onAdd={() => change(unionChips(chips, [chip]))} />
          ))}
        </ScrollView>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 3 * sizes.target,
    marginRight: -space.md,
  },
  input: { paddingHorizontal: 0 },
  suggestions: { marginVertical: -space.xs },
  suggestionLine: { gap: space.sm },
});
