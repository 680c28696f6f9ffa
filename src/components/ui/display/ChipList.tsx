import type { ReactElement } from 'react';
import type { Tint } from '../../../theme';
import Inline from '../layout/Inline';
import Chip from './Chip';

interface Props {
  chips: readonly string[];
  tint?: Tint;
}

export default function ChipList({ chips, tint }: Props): ReactElement {
  return (
    <Inline>
      {chips.map((chip) => (
        <Chip key={chip} title={chip} tint={tint} />
      ))}
    </Inline>
  );
}
