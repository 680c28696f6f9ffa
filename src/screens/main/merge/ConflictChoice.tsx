import type { ReactElement } from 'react';
import { RadioGroup } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import type { Conflict } from './pairing';
import { wordField } from './wordField';

interface Props {
  conflict: Conflict;
  value: number;
  onChange(option: number): void;
}

export default function ConflictChoice({ conflict, ...choice }: Props): ReactElement {
  const strings = useStrings();
  const { field, options } = conflict;
  return (
    <RadioGroup
      {...choice}
      label={wordField(strings, field, {}).label}
      sideBySide={options.length === 2}
      options={options.map(({ side, values }, value) => ({
        value,
        title: wordField(strings, field, values).text,
        subtitle: side === 'noted' ? strings.merge.noted : undefined,
      }))}
    />
  );
}
