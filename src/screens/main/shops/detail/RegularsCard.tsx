import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { featuredRegulars } from '../../../../../domain/book/whosWho';
import { Card, ListRow, Text } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useToday } from '../../../../hooks/useToday';
import { useTonight } from '../../../../hooks/useTonight';
import type { StackNavigation } from '../../../../navigation/types';
import RegularRow from './RegularRow';
import { useRegulars } from './useRegulars';

interface Props {
  shopId: string;
}

export default function RegularsCard({ shopId }: Props): ReactElement {
  const { controls, shops } = useStrings();
  const navigation = useNavigation<StackNavigation>();
  const complete = useStore(useAccount().notebook, (state) => state.complete);
  const regulars = useRegulars(shopId);
  const featured = featuredRegulars(regulars, useTonight().night);
  const today = useToday();
  const words = shops.regulars;

  return (
    <Card
      rows={regulars.length > 0}
      icon="people-outline"
      title={words.title}
      action={{
        ...words.add,
        icon: 'add',
        onPress: () => navigation.navigate('FriendEdit', { shopId }),
      }}
    >
      {regulars.length === 0 && (
        <Text preset="small" tone="secondary">
          {complete ? words.none : controls.loading}
        </Text>
      )}
      {featured.map(({ person, times }) => (
        <RegularRow key={person.id} person={person} times={times} shopId={shopId} today={today} />
      ))}
      {featured.length < regulars.length && (
        <ListRow
          chevron
          icon="search-outline"
          tint="neutral"
          title={words.all(regulars.length)}
          subtitle={words.allHint}
          onPress={() => navigation.navigate('Regulars', { shopId })}
        />
      )}
    </Card>
  );
}
