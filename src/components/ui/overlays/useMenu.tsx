import { useCallback } from 'react';
import type { PressHandler } from '../controls/action';
import ListRow from '../display/ListRow';
import Rows from '../layout/Rows';
import type { IconName } from '../text/Icon';
import { usePrompt } from './usePrompt';
import { useFailureToast } from './useToast';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: IconName;
  danger?: boolean;
  onPress: PressHandler;
}

type OpenMenu = (menu: { title: string; items: readonly MenuItem[] }) => void;

/** Opens a sheet of actions. The chosen one runs once the sheet has closed. */
export function useMenu(): OpenMenu {
  const ask = usePrompt();
  const showFailure = useFailureToast();
  return useCallback<OpenMenu>(
    ({ title, items }) => {
      ask<PressHandler>(title, (answer) => (
        <Rows>
          {items.map(({ danger, onPress, ...row }) => (
            <ListRow
              key={row.title}
              {...row}
              tint={danger ? 'danger' : 'neutral'}
              tone={danger ? 'danger' : 'main'}
              onPress={() => answer(onPress)}
            />
          ))}
        </Rows>
      ))
        .then((chosen) => chosen?.())
        .catch(showFailure);
    },
    [ask, showFailure],
  );
}
