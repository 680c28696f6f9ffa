import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useKit } from '../KitContext';
import type { Prompt } from './overlays';

type Ask = <T>(
  title: string,
  draw: (answer: (value?: T) => void) => ReactNode,
) => Promise<T | undefined>;

/** Asks one thing at a time. Dismissing or replacing a prompt answers it with `undefined`. */
export function usePrompt(): Ask {
  const { overlays } = useKit();
  const asked = useRef<Prompt>(undefined);

  // A question doesn't outlive the screen that asked it, as when the session ends.
  useEffect(() => () => asked.current?.cancel(), []);

  return useCallback<Ask>(
    (title, draw) =>
      new Promise((resolve) => {
        const answer: Parameters<typeof draw>[0] = (value) => {
          if (overlays.getState().prompt === prompt) overlays.setState({ prompt: undefined });
          resolve(value);
        };
        const prompt: Prompt = { title, content: draw(answer), cancel: () => answer() };
        overlays.getState().prompt?.cancel();
        Keyboard.dismiss();
        asked.current = prompt;
        overlays.setState({ prompt });
      }),
    [overlays],
  );
}
