import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card, ListRow, Text } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { dotted } from '../../../../i18n/dotted';
import type { StackNavigation } from '../../../../navigation/types';

interface Props {
  shopId: string;
}

export default function StaffCard({ shopId }: Props): ReactElement {
  const words = useStrings().shops.staff;
  const navigation = useNavigation<StackNavigation>();
  const staff = useBook().staffAt(shopId);

  return (
    <Card
      rows={staff.length > 0}
      icon="id-card-outline"
      title={words.title}
      action={{
        ...words.add,
        icon: 'add',
        onPress: () => navigation.navigate('StaffEdit', { shopId }),
      }}
    >
      {staff.length === 0 && (
        <Text preset="small" tone="secondary">
          {words.none}
        </Text>
      )}
      {staff.map(({ id, name, role, memo }) => (
        <ListRow
          key={id}
          clipped
          chevron
          avatar={name}
          title={name}
          subtitle={dotted(role, memo)}
          onPress={() => navigation.navigate('StaffEdit', { shopId, id })}
        />
      ))}
    </Card>
  );
}
