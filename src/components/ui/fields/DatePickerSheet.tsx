import { useState, type ReactElement } from 'react';
import { useLanguage, useStrings } from '../../../context/LanguageContext';
import type { DatePickerProps } from '../../../device/datePicker';
import Button from '../controls/Button';
import { useKit } from '../KitContext';
import Stack from '../layout/Stack';
import Sheet from '../overlays/Sheet';

export type DateChoice = Omit<DatePickerProps, 'language' | 'onDismiss'>;

interface Props extends DateChoice {
  onClose(): void;
}

/** The phone's date or time picker, open while mounted. `onChange` reports the final choice only. */
export default function DatePickerSheet({
  value,
  onChange,
  onClose,
  ...rest
}: Props): ReactElement {
  const { presentation, Picker } = useKit().datePicker;
  const { actions } = useStrings();
  const language = useLanguage();
  const [draft, setDraft] = useState(value);
  const picker = { ...rest, language, value: draft, onDismiss: onClose };

  function choose(choice: string): unknown {
    onClose();
    return onChange(choice);
  }

  if (presentation === 'dialog') return <Picker {...picker} onChange={choose} />;
  return (
    <Sheet
      title={rest.label}
      onClose={onClose}
      footer={<Button title={actions.done} onPress={() => choose(draft)} />}
    >
      <Stack centered>
        <Picker {...picker} onChange={setDraft} />
      </Stack>
    </Sheet>
  );
}
