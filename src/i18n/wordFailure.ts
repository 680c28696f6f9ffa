import { failureKind } from '../api/failure';
import { StorageFailure } from '../store/storage/failures';
import type { Strings } from './en';

export function wordFailure(strings: Strings, error: unknown): string {
  if (error instanceof StorageFailure) return strings.failures.notSaved;
  return strings.failures[failureKind(error) ?? 'unexpected'];
}
