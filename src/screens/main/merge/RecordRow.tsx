import type { ComponentProps, ReactElement } from 'react';
import type { Person } from '../../../../domain/book/filing';
import type { Shop } from '../../../../domain/records';
import { ListRow } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import { useBook } from '../../../hooks/useBook';
import { useTonight } from '../../../hooks/useTonight';

export type Mergeable = Person | Shop;

export const nameOf = (record: Mergeable): string =>
  'friend' in record ? record.nickname : record.name;

interface Props extends Pick<ComponentProps<typeof ListRow>, 'onPress' | 'chevron'> {
  record: Mergeable;
}

/** A friend or a shop, with what tells namesakes apart. */
export default function RecordRow({ record, ...row }: Props): ReactElement {
  const { dates } = useStrings();
  const book = useBook();
  const { night } = useTonight();
  const line = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' · ');

  if (!('friend' in record)) {
    const subtitle = line(record.address, record.phone) || record.reading;
    return <ListRow {...row} clipped icon="beer-outline" title={record.name} subtitle={subtitle} />;
  }
  const [latest] = book.visitsOf(record.id);
  return (
    <ListRow
      {...row}
      clipped
      avatar={record.nickname}
      title={record.nickname}
      subtitle={line(record.appearance, ...record.drinks) || record.reading}
      detail={latest && line(dates.day(latest.encounter.date, night), latest.shop?.name)}
    />
  );
}
