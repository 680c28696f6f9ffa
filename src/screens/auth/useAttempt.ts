import { useState } from 'react';
import { ApiFailure, failureKind } from '../../api/failure';
import { useStrings } from '../../context/LanguageContext';
import type { Strings } from '../../i18n';
import { wordFailure } from '../../i18n/wordFailure';

interface Attempt {
  /** Resolves to whether the step went through. */
  attempt(step: () => Promise<unknown>): Promise<boolean>;
  busy: boolean;
  /** Why the last attempt failed. It stays until the next one. */
  failure?: string;
}

function wordRefusal(strings: Strings, error: unknown): string {
  const byCode: Partial<Record<string, string>> = strings.auth.refusals;
  return (error instanceof ApiFailure && byCode[error.code ?? '']) || wordFailure(strings, error);
}

/** Runs a step of signing in, and keeps the retry message for the screen to show. */
export function useAttempt({ onRefused }: { onRefused?(): void } = {}): Attempt {
  const strings = useStrings();
  const [state, setState] = useState<Omit<Attempt, 'attempt'>>({ busy: false });

  async function attempt(step: () => Promise<unknown>): Promise<boolean> {
    setState({ busy: true });
    try {
      await step();
      setState({ busy: false });
      return true;
    } catch (error) {
      setState({ busy: false, failure: wordRefusal(strings, error) });
      if (failureKind(error) === 'refused') onRefused?.();
      return false;
    }
  }

  return { ...state, attempt };
}
