import type { ReactElement } from 'react';
import { LIMITS, type ChipTrait } from '../../../../domain/fields';
import { CHIP_TINTS } from '../../../components/chipTints';
import { ChipInput, ChipList, Field, Text, TextField } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import type { Joined } from './useMergeChoices';

/** Both records' chips or memos as one. Past the limit, it is the user who trims them. */
export default function JoinedValue({
  field,
  whole,
  value,
  editable,
  excess,
  onChange,
}: Joined): ReactElement {
  const { fields, merge } = useStrings();
  const label = fields[field];

  if (!Array.isArray(value)) {
    return editable ? (
      <TextField
        multiline
        label={label}
        limit={LIMITS.memo}
        value={value}
        error={excess > 0 ? merge.trim.text(excess) : undefined}
        onChangeText={onChange}
      />
    ) : (
      <Field label={label}>
        <Text>{value}</Text>
      </Field>
    );
  }

  const tint = CHIP_TINTS[field as ChipTrait];
  return editable ? (
    <ChipInput
      label={label}
      tint={tint}
      value={value}
      suggestions={[whole].flat()}
      error={excess > 0 ? merge.trim.chips(excess) : undefined}
      onChange={onChange}
    />
  ) : (
    <Field label={label}>
      <ChipList chips={value} tint={tint} />
    </Field>
  );
}
