import { createContext, useContext } from 'react';
import type { Clock } from '../../device/clock';
import type { DatePicker } from '../../device/datePicker';
import type { Overlays } from './overlays/overlays';

interface Kit {
  clock: Clock;
  datePicker: DatePicker;
  overlays: Overlays;
}

export const KitContext = createContext<Kit | undefined>(undefined);

export function useKit(): Kit {
  const kit = useContext(KitContext);
  if (!kit) throw new Error('The UI kit needs a <KitProvider> above it.');
  return kit;
}
