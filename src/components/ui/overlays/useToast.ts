import { useCallback } from 'react';
import { useStrings } from '../../../context/LanguageContext';
import { wordFailure } from '../../../i18n/wordFailure';
import { useKit } from '../KitContext';
import type { ToastOptions } from './overlays';

/** One toast shows at a time; a new one replaces it. */
export function useToast(): (message: string, options?: ToastOptions) => void {
  const { overlays } = useKit();
  return useCallback(
    (message, options) => overlays.setState({ toast: { message, ...options } }),
    [overlays],
  );
}

export function useFailureToast(): (error: unknown) => void {
  const toast = useToast();
  const strings = useStrings();
  return useCallback(
    (error) => toast(wordFailure(strings, error), { tint: 'danger' }),
    [toast, strings],
  );
}
