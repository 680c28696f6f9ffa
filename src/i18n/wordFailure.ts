import { failureKind } from '../api/failure';
import { StorageFailure } from '../store/storage/failures';
import type { Strings } from './en';

export function wordFailure({ failures }: Strings, error: unknown): string {
  return error instanceof StorageFailure
    ? failures.notSaved
    : failures[failureKind(error) ?? 'unexpected'];
}
