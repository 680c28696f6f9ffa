import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Visit } from '../../../../../domain/book/visits';
import { ListRow } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useTonight } from '../../../../hooks/useTonight';
import type { StackNavigation } from '../../../../navigation/types';

export default function EncounterRow({ encounter, shop }: Visit): ReactElement {
  const { dates, forms } = useStrings();
  const navigation = useNavigation<StackNavigation>();
  const { night } = useTonight();
  const { id, friendId, date, note } = encounter;
  return (
    <ListRow
      title={shop?.name ?? forms.unknownShop}
      tone={shop ? 'main' : 'faint'}
      subtitle={note}
      note={dates.day(date, night)}
      onPress={() => navigation.navigate('EncounterEdit', { friendId, id })}
    />
  );
}
