import type { ComponentProps, ReactElement } from 'react';
import type { Visit } from '../../../../../domain/book/visits';
import { Columns, Stack, StatBox, Text, useLargeText } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';

interface Props {
  /** Newest first. */
  visits: readonly Visit[];
}

interface Figure extends ComponentProps<typeof StatBox> {
  /** For large text, at which three boxes would fill the screen. */
  inOneLine: string;
}

export default function VisitFigures({ visits }: Props): ReactElement | null {
  const { dates, people } = useStrings();
  const words = people.detail;
  const largeText = useLargeText();
  const [last, first] = [visits[0], visits.at(-1)];
  if (!last || !first) return null;

  const dated = (label: string, { encounter: { date } }: Visit): Figure => ({
    label,
    value: dates.day(date, date),
    note: words.year(date.slice(0, 4)),
    inOneLine: dates.day(date),
  });
  const times = people.times(visits.length);
  const shops = new Set(visits.map(({ shop, encounter }) => shop?.id ?? encounter.shopId));
  const figures: Figure[] = [
    {
      label: words.met,
      value: times,
      note: words.atShops(shops.size),
      tone: 'accent',
      inOneLine: times,
    },
    dated(words.firstSeen, first),
    dated(words.lastSeen, last),
  ];

  return largeText ? (
    <Stack gap="xs">
      {figures.map(({ label, inOneLine }) => (
        <Text key={label} preset="small" tone="secondary" centered>{`${label} ${inOneLine}`}</Text>
      ))}
    </Stack>
  ) : (
    <Columns gap="sm">
      {figures.map(({ inOneLine, ...box }) => (
        <StatBox key={box.label} {...box} />
      ))}
    </Columns>
  );
}
