import type { ReactElement } from 'react';
import { useController, type ControllerRenderProps } from 'react-hook-form';
import { LIMITS } from '../../domain/fields';
import { useStrings } from '../context/LanguageContext';
import { useHiddenMemo } from '../hooks/useHiddenMemo';
import type { Hidden } from '../hooks/useRecordForm';
import { wordProblem } from '../i18n/wordProblem';
import { partOf, type FormWith } from './formPart';
import HiddenMemoLock from './HiddenMemoLock';
import { TextField } from './ui';

interface Props {
  form: FormWith<Hidden>;
  recordId: string;
}

interface EntryProps extends ControllerRenderProps<Hidden> {
  recordId: string;
  error: string | undefined;
}

function Entry({ recordId, value, onChange, error, ref }: EntryProps): ReactElement {
  const { fields, forms } = useStrings();
  const stored = useHiddenMemo(recordId);
  return (
    <TextField
      ref={ref}
      multiline
      label={forms.hiddenMemo.entry}
      aria-label={fields.hiddenMemo}
      limit={LIMITS.memo}
      value={value ?? stored}
      error={error}
      onChangeText={onChange}
    />
  );
}

export default function HiddenMemoField({ form, recordId }: Props): ReactElement {
  const strings = useStrings();
  const { field, fieldState } = useController({
    control: partOf(form).control,
    name: 'hiddenMemo',
  });
  const problem = fieldState.error && wordProblem(strings, fieldState.error.message);
  return (
    <HiddenMemoLock problem={problem}>
      <Entry {...field} recordId={recordId} error={problem} />
    </HiddenMemoLock>
  );
}
