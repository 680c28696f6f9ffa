import { FIELD_PROBLEMS } from '../../domain/fields';
import type { Strings } from './en';

/** Words a schema's message. Zod's own messages are for developers, so they are never shown. */
export function wordProblem(strings: Strings, message: string | undefined): string {
  return strings.problems[FIELD_PROBLEMS.find((problem) => problem === message) ?? 'invalid'];
}
