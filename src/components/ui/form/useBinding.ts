import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useStrings } from '../../../context/LanguageContext';
import { wordProblem } from '../../../i18n/wordProblem';

export interface Binding<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** The props of a field that its form supplies. */
export type Bound = 'value' | 'onChange' | 'error' | 'ref';

/** A list reports either its own problem or one for each entry. */
function firstMessage(error: FieldError | (FieldError | undefined)[]): string | undefined {
  return Array.isArray(error)
    ? error.find(Boolean)?.message
    : (error.message ?? error.root?.message);
}

/** One value of a react-hook-form form, with its zod problem in the user's language. */
export function useBinding<Values extends FieldValues, Parsed>(
  binding: Binding<Values, Parsed>,
): Pick<ControllerRenderProps<Values>, 'value' | 'onChange' | 'onBlur' | 'ref'> & {
  error: string | undefined;
} {
  const strings = useStrings();
  const { field, fieldState } = useController(binding);
  return {
    ...field,
    error: fieldState.error && wordProblem(strings, firstMessage(fieldState.error)),
  };
}
