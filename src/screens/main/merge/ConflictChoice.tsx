import type { ReactElement } from 'react';
import { textLength } from '../../../../domain/text';
import { RadioGroup } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import type { Conflict } from './pairing';
import { wordField } from './wordField';

const LONGEST_IN_COLUMN = 24;

interface Props {
  conflict: Conflict;
  value: number;
  onChange(option: number): void;
}

export default function ConflictChoice({ conflict, ...choice }: Props): ReactElement {
  const strings = useStrings();
  const { field } = conflict;
  const options = conflict.options.map(({ side, values }, value) => ({
    value,
    title: wordField(strings, field, values).text,
    subtitle: side === 'noted' ? strings.merge.noted : undefined,
  }));
  const short = options.every(({ title }) => textLength(title) <= LONGEST_IN_COLUMN);
  return (
    <RadioGroup
      {...choice}
      label={wordField(strings, field, {}).label}
      sideBySide={options.length === 2 && short}
      options={options}
    />
  );
}
