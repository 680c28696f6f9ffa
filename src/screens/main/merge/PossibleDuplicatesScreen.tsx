import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findDuplicatePairs } from '../../../../domain/duplicates';
import RecordList from '../../../components/RecordList';
import { EmptyState, Header, Screen, Settling } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useBook } from '../../../hooks/useBook';
import type { ScreenProps } from '../../../navigation/types';
import { space } from '../../../theme';
import DuplicateCard from './DuplicateCard';

export default function PossibleDuplicatesScreen({
  navigation,
}: ScreenProps<'PossibleDuplicates'>): ReactElement {
  const words = useStrings().merge.duplicates;
  const book = useBook();
  const { links } = useAccount();
  const pairs = useMemo(() => findDuplicatePairs(book, links.hasEnded), [book, links]);
  return (
    <Screen
      variant={pairs.length > 0 ? 'list' : 'page'}
      header={<Header title={words.title} subtitle={words.subtitle} onBack={navigation.goBack} />}
    >
      {pairs.length > 0 ? (
        <Settling fill after={pairs.map(({ first }) => first.id).join()}>
          <RecordList
            data={pairs}
            keyExtractor={({ second }) => second.id}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
              <View style={styles.item}>
                <DuplicateCard {...item} />
              </View>
            )}
          />
        </Settling>
      ) : (
        <EmptyState icon="checkmark-done" tint="good" {...words.empty} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.lg },
  item: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
