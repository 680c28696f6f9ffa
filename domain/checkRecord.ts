import { isPurged } from './purge';
import { reconcile } from './reconcile';
import { recordSchemas, type AnyRecord, type Kind, type RecordOf } from './records';

export type Checked<T> =
  { record: T; problem?: undefined } | { record?: undefined; problem: string };

function missingName(record: AnyRecord): string | undefined {
  if (isPurged(record)) return undefined;
  if ('nickname' in record && !record.nickname && !record.published?.nickname) return 'nickname';
  return 'name' in record && !record.name ? 'name' : undefined;
}

/** Whether a record may be stored: its canonical form, or the first problem as `field: cause`. */
export function checkRecord<K extends Kind>(kind: K, input: unknown): Checked<RecordOf[K]> {
  const { data, error } = recordSchemas[kind].safeParse(input);
  if (error) {
    const [issue] = error.issues;
    return { problem: `${issue?.path.join('.')}: ${issue?.message}` };
  }
  const field = missingName(data);
  return field ? { problem: `${field}: required` } : { record: reconcile(kind, data, data) };
}
