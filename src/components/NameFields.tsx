import { useRef, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { nameOf, readingOf, respell, spellingOf, type Spelling } from '../../domain/autoReading';
import { LIMITS } from '../../domain/fields';
import { indexRow, isReading } from '../../domain/kana';
import { useStrings } from '../context/LanguageContext';
import { partOf, type FormWith } from './formPart';
import { FormTextField } from './ui';

interface Named {
  nickname?: string;
  name?: string;
  reading: string;
}

interface Props {
  form: FormWith<Named>;
  name: 'nickname' | 'name';
  label: string;
  limit: number;
  placeholder?: string;
  hint?: string;
  readingHint?: string;
  /** Says which row of the kana index the name goes under. */
  indexed?: boolean;
  autoFocus?: boolean;
  /** Hears the name as the user types it. */
  onChangeText?(text: string): void;
  /** Drawn between the name and its reading. */
  children?: ReactNode;
}

/** A name, and a reading that fills itself as the name is typed, until the user edits it. */
export default function NameFields({
  form,
  readingHint,
  indexed,
  onChangeText,
  children,
  ...field
}: Props): ReactElement {
  const { fields, forms } = useStrings();
  const { control, getFieldState, setValue } = partOf(form);
  const [name = '', reading] = useWatch({ control, name: [field.name, 'reading'] });
  const spelling = useRef<Spelling>([]);
  const edited = useRef(false);

  function fillReading(typed: string): void {
    const before = nameOf(spelling.current) === name ? spelling.current : spellingOf(name);
    spelling.current = respell(before, typed);
    // A reading that was saved, or came with a venue, is left alone like one typed by hand.
    if (edited.current || (reading !== '' && reading !== readingOf(before))) return;
    setValue('reading', readingOf(spelling.current), {
      shouldValidate: getFieldState('reading').invalid,
    });
  }

  const filed = indexed && name.trim() !== '' && isReading(reading);
  return (
    <>
      <FormTextField
        {...field}
        control={control}
        onChangeText={(typed) => {
          fillReading(typed);
          onChangeText?.(typed);
        }}
      />
      {children}
      <FormTextField
        control={control}
        name="reading"
        label={fields.reading}
        hint={
          readingHint ??
          (filed ? forms.filedUnder(indexRow(reading.trim() || name)) : forms.kanaOnly)
        }
        limit={LIMITS.reading}
        autoCapitalize="none"
        onChangeText={() => (edited.current = true)}
      />
    </>
  );
}
