import { failureKind } from '../api/failure';
import type { Strings } from './en';

/** An action fails either at the server or while writing to the phone's storage. */
export function wordFailure(strings: Strings, error: unknown): string {
  return strings.failures[failureKind(error) ?? 'notSaved'];
}
