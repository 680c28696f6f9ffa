import type { ComponentProps, ReactElement } from 'react';
import type { Person } from '../../../../domain/book/filing';
import type { Shop } from '../../../../domain/records';
import { ListRow } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import { useBook } from '../../../hooks/useBook';
import { useSynced } from '../../../hooks/useSynced';
import { useTonight } from '../../../hooks/useTonight';
import { dotted } from '../../../i18n/dotted';

export type Mergeable = Person | Shop;

export const nameOf = (record: Mergeable): string =>
  'friend' in record ? record.nickname : record.name;

interface Props extends Pick<ComponentProps<typeof ListRow>, 'onPress' | 'chevron'> {
  record: Mergeable;
}

/** A friend or a shop, with what tells namesakes apart. */
export default function RecordRow({ record, ...row }: Props): ReactElement {
  const { dates, people } = useStrings();
  const book = useBook();
  const synced = useSynced('friend' in record ? record.friend : undefined);
  const { night } = useTonight();

  if (!('friend' in record)) {
    const subtitle = dotted(record.address, record.phone) || record.reading;
    return <ListRow {...row} clipped icon="beer-outline" title={record.name} subtitle={subtitle} />;
  }
  const [latest] = book.visitsOf(record.id);
  return (
    <ListRow
      {...row}
      clipped
      avatar={record.nickname}
      title={record.nickname}
      badge={synced ? people.synced : undefined}
      subtitle={dotted(record.appearance, ...record.drinks) || record.reading}
      detail={latest && dotted(dates.day(latest.encounter.date, night), latest.shop?.name)}
    />
  );
}
