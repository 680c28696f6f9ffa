import type { ReactElement } from 'react';
import { findReasons, type Clue } from '../../../../../domain/book/clues';
import type { Term } from '../../../../../domain/search';
import { Text, useLargeText } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';

interface Props {
  terms: readonly Term[];
  clues: readonly Clue[];
}

/** Why someone was found: a line for each word of the search. */
export default function Reasons({ terms, clues }: Props): ReactElement {
  const labels = useStrings().people.search.clues;
  const lines = useLargeText() ? 4 : 2;
  return (
    <>
      {findReasons(terms, clues).map(({ field, before, match, after }, index) => (
        <Text key={index} preset="small" tone="faint" numberOfLines={lines}>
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
