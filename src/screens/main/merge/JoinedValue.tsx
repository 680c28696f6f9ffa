import type { ReactElement } from 'react';
import { LIMITS } from '../../../../domain/fields';
import { CHIP_TINTS } from '../../../components/chipTints';
import { ChipList, Field, Text, TextField } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import ChipTrimmer from './ChipTrimmer';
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

  if (field === 'memo' || field === 'hiddenMemo') {
    return editable ? (
      <TextField
        multiline
        label={label}
        limit={LIMITS.memo}
        value={String(value)}
        error={excess > 0 ? merge.trim.text(excess) : undefined}
        onChangeText={onChange}
      />
    ) : (
      <Field label={label}>
        <Text>{value}</Text>
      </Field>
    );
  }

  const kept = [value].flat();
  return (
    <Field
      label={label}
      count={kept.length}
      limit={LIMITS.chips}
      error={excess > 0 ? merge.trim.chips(excess) : undefined}
    >
      {editable ? (
        <ChipTrimmer chips={[whole].flat()} kept={kept} onChange={onChange} />
      ) : (
        <ChipList chips={kept} tint={CHIP_TINTS[field]} />
      )}
    </Field>
  );
}
