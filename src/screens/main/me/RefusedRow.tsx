import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import { useBook } from '../../../hooks/useBook';
import type { StackNavigation } from '../../../navigation/types';
import type { RefusedRecord } from '../../../store/notebook';

const ICONS = {
  friends: 'person-outline',
  shops: 'beer-outline',
  staff: 'id-card-outline',
  encounters: 'calendar-outline',
} as const;

/** Leads to the friend or shop on whose screen the record is edited or deleted. */
export default function RefusedRow({ kind, id, code }: RefusedRecord): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const words = useStrings().me.refused;
  const book = useBook();
  const { encounters, staff } = book.tables.records;
  const person = book.person(encounters.get(id)?.friendId ?? id);
  const shop = book.shop(staff.get(id)?.shopId ?? id);
  const owner = person ?? shop;
  const name = staff.get(id)?.name ?? person?.nickname ?? shop?.name;

  return (
    <ListRow
      icon={ICONS[kind]}
      tint="neutral"
      title={name || words.deleted}
      subtitle={code === 'account_full' ? words.full : words.invalid}
      note={words.kinds[kind]}
      chevron={Boolean(owner)}
      onPress={
        owner &&
        (() => navigation.navigate(person ? 'FriendDetail' : 'ShopDetail', { id: owner.id }))
      }
    />
  );
}
