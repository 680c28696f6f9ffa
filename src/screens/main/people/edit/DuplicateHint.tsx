import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { likelyFriends } from '../../../../../domain/duplicates';
import type { Traits } from '../../../../../domain/fields';
import { partOf, type FormWith } from '../../../../components/formPart';
import { Card, SectionBand, Text } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useTonight } from '../../../../hooks/useTonight';
import { dotted } from '../../../../i18n/dotted';
import PersonRow from '../PersonRow';

const SHOWN = 2;

interface Props {
  form: FormWith<Pick<Traits, 'nickname' | 'reading'>>;
  id: string;
}

/** Points out namesakes as a name is typed. Opening one leaves the form waiting underneath. */
export default function DuplicateHint({ form, id }: Props): ReactElement | null {
  const words = useStrings().people.edit;
  const book = useBook();
  const { shop: here } = useTonight();
  const { control } = partOf(form);
  const nickname = useDeferredValue(useWatch({ control, name: 'nickname' }));
  const reading = useDeferredValue(useWatch({ control, name: 'reading' }));

  const namesakes = useMemo(() => {
    const saved = book.person(id);
    if (saved?.nickname === nickname && saved.reading === reading) return [];
    const metHere = (personId: string): number =>
      Number(book.visitsOf(personId).some(({ shop }) => here && shop === here));
    return likelyFriends(book, { id, nickname, reading }).sort(
      (a, b) => metHere(b.id) - metHere(a.id),
    );
  }, [book, id, nickname, reading, here]);
  if (namesakes.length === 0) return null;

  const more = namesakes.length - SHOWN;
  return (
    <Card rows>
      <SectionBand
        title={words.alreadyKnown}
        note={more > 0 ? words.moreNamesakes(more) : undefined}
      />
      {namesakes.slice(0, SHOWN).map((person) => {
        const shops = dotted(...new Set(book.visitsOf(person.id).map(({ shop }) => shop?.name)));
        return (
          <PersonRow key={person.id} person={person}>
            {shops ? (
              <Text preset="small" tone="ember" numberOfLines={1}>
                {shops}
              </Text>
            ) : null}
          </PersonRow>
        );
      })}
    </Card>
  );
}
