import { useState, type ReactElement } from 'react';
import type { MergeKind } from '../../../../../domain/records';
import { SearchBox, Sheet, Stack } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import type { Mergeable } from '../../merge/RecordRow';
import TargetList from '../../merge/TargetList';

interface Props {
  kind: MergeKind;
  likely: readonly Mergeable[];
  onPick(record: Mergeable): unknown;
  onClose(): void;
}

/** A sheet, open while mounted, to choose the record that a profile or a shared shop belongs to. */
export default function ExistingPicker({ kind, likely, onPick, onClose }: Props): ReactElement {
  const { exchange, merge } = useStrings();
  const [query, setQuery] = useState('');
  return (
    <Sheet list title={exchange.preview.mergeInto} onClose={onClose}>
      <Stack padded>
        <SearchBox label={merge.target.search[kind]} value={query} onChangeText={setQuery} />
      </Stack>
      <TargetList
        kind={kind}
        query={query.trim()}
        likely={likely}
        onPick={(record) => {
          onClose();
          return onPick(record);
        }}
      />
    </Sheet>
  );
}
