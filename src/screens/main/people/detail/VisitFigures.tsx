import type { ReactElement } from 'react';
import type { Visit } from '../../../../../domain/book/visits';
import { Columns, StatBox } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';

interface Props {
  /** Newest first. */
  visits: readonly Visit[];
}

export default function VisitFigures({ visits }: Props): ReactElement | null {
  const { dates, people } = useStrings();
  const words = people.detail;
  const [last, first] = [visits[0], visits.at(-1)];
  if (!last || !first) return null;

  const dated = ({ encounter: { date } }: Visit): { value: string; note: string } => ({
    value: dates.day(date, date),
    note: words.year(date.slice(0, 4)),
  });
  return (
    <Columns gap="sm">
      <StatBox
        label={words.met}
        value={people.times(visits.length)}
        note={words.atShops(
          new Set(visits.map(({ shop, encounter }) => shop?.id ?? encounter.shopId)).size,
        )}
        tone="accent"
      />
      <StatBox label={words.firstSeen} {...dated(first)} />
      <StatBox label={words.lastSeen} {...dated(last)} />
    </Columns>
  );
}
