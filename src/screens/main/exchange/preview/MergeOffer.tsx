import { Fragment, useState, type ReactElement } from 'react';
import type { MergeKind } from '../../../../../domain/records';
import { Button, Card, ListRow, Rows } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import RecordRow, { nameOf, type Mergeable } from '../../merge/RecordRow';
import ExistingPicker from './ExistingPicker';

const MOST_SHOWN = 3;

interface Props {
  kind: MergeKind;
  likely: readonly Mergeable[];
  onPick(record: Mergeable): unknown;
}

/** "Merge into existing": the likely duplicates by name, and any other record through a search. */
export default function MergeOffer(offer: Props): ReactElement | null {
  const words = useStrings().exchange.preview;
  const { kind, likely, onPick } = offer;
  const [picking, setPicking] = useState(false);
  const search = (): void => setPicking(true);
  const book = useBook();
  if ((kind === 'friends' ? book.people() : book.shops()).length === 0) return null;

  return (
    <>
      {likely.length > 0 ? (
        <Card
          icon="git-merge-outline"
          title={words.maybeKnown[kind]}
          action={{ title: words.others, onPress: search }}
        >
          {likely.slice(0, MOST_SHOWN).map((record) => (
            <Fragment key={record.id}>
              <Rows>
                <RecordRow record={record} />
              </Rows>
              <Button
                variant="tinted"
                title={words.mergeInto}
                label={words.mergeIntoNamed(nameOf(record))}
                onPress={() => onPick(record)}
              />
            </Fragment>
          ))}
        </Card>
      ) : (
        <Card rows>
          <ListRow
            icon="git-merge-outline"
            title={words.mergeInto}
            subtitle={words.mergeHint}
            chevron
            onPress={search}
          />
        </Card>
      )}
      {picking && <ExistingPicker {...offer} onClose={() => setPicking(false)} />}
    </>
  );
}
