import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { Clock } from '../../device/clock';
import type { DatePicker } from '../../device/datePicker';
import { KitContext } from './KitContext';
import Layer from './overlays/Layer';
import { createOverlays } from './overlays/overlays';

interface Props {
  clock: Clock;
  datePicker: DatePicker;
  children: ReactNode;
}

/** Hands the kit its services, and draws menus, confirmations and toasts over its children. */
export default function KitProvider({ clock, datePicker, children }: Props): ReactElement {
  const [overlays] = useState(createOverlays);
  const kit = useMemo(() => ({ clock, datePicker, overlays }), [clock, datePicker, overlays]);
  return (
    <KitContext value={kit}>
      <Layer>{children}</Layer>
    </KitContext>
  );
}
