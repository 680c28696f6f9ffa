import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Any form that has at least these fields, which react-hook-form's own types can't express. */
export interface FormWith<Part> {
  getValues(): Part;
}

export function partOf<Part extends FieldValues>(form: FormWith<Part>): UseFormReturn<Part> {
  return form as UseFormReturn<Part>;
}
