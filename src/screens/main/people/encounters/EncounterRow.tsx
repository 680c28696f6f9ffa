import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Visit } from '../../../../../domain/book/visits';
import { ListRow, Text } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useTonight } from '../../../../hooks/useTonight';
import type { StackNavigation } from '../../../../navigation/types';

export default function EncounterRow({ encounter, shop }: Visit): ReactElement {
  const { dates, forms, people } = useStrings();
  const navigation = useNavigation<StackNavigation>();
  const { night } = useTonight();
  const { id, friendId, date, note } = encounter;
  const year = date.slice(0, 4);
  return (
    <ListRow
      title={shop?.name ?? forms.unknownShop}
      tone={shop ? 'main' : 'faint'}
      subtitle={note}
      trailing={
        <Text preset="caption" tone="faint" style={styles.date}>
          {dates.day(date, date)}
          {!night.startsWith(year) && `\n${people.detail.year(year)}`}
        </Text>
      }
      onPress={() => navigation.navigate('EncounterEdit', { friendId, id })}
    />
  );
}

const styles = StyleSheet.create({
  date: { flexShrink: 0, textAlign: 'right' },
});
