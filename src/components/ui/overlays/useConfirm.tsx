import { useCallback } from 'react';
import { useStrings } from '../../../context/LanguageContext';
import Button, { type ButtonVariant } from '../controls/Button';
import Stack from '../layout/Stack';
import Text from '../text/Text';
import DoubleTapShield from './DoubleTapShield';
import { usePrompt } from './usePrompt';

interface Choice<T> {
  value: T;
  title: string;
  variant?: ButtonVariant;
  userText?: string;
}

interface Question<T> {
  title: string;
  message?: string;
  choices: readonly Choice<T>[];
  cancelTitle?: string;
}

type Confirm = <const T>(question: Question<T>) => Promise<T | undefined>;

/** Asks in a sheet. Resolves to the chosen value, or to `undefined` if the user backs out. */
export function useConfirm(): Confirm {
  const ask = usePrompt();
  const { actions } = useStrings();
  return useCallback<Confirm>(
    ({ title, message, choices, cancelTitle = actions.cancel }) =>
      ask(title, (answer) => (
        <>
          {message ? <Text tone="secondary">{message}</Text> : null}
          <Stack gap="sm">
            {choices.map(({ value, ...button }) => (
              <Button key={button.title} {...button} onPress={() => answer(value)} />
            ))}
            <Button variant="secondary" title={cancelTitle} onPress={() => answer()} />
            {choices.some(({ variant }) => variant === 'danger') && <DoubleTapShield />}
          </Stack>
        </>
      )),
    [ask, actions],
  );
}
