import type { ReactElement } from 'react';
import { reasonsFor, type Clue } from '../../../../../domain/book/clues';
import { Text, useLargeText } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';

interface Props {
  query: string;
  clues: readonly Clue[];
}

/** Why someone was found: a line for each word of the search. */
export default function Reasons({ query, clues }: Props): ReactElement {
  const labels = useStrings().people.search.clues;
  const lines = useLargeText() ? 4 : 2;
  return (
    <>
      {reasonsFor(query, clues).map(({ field, before, match, after }, word) => (
        <Text key={word} preset="small" tone="faint" numberOfLines={lines}>
          {`${labels[field]}: ${before}`}
          <Text preset="smallStrong" tone="ember">
            {match}
          </Text>
          {after}
        </Text>
      ))}
    </>
  );
}
