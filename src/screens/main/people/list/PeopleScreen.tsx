import { useDeferredValue, useState, type ReactElement } from 'react';
import TonightStrip from '../../../../components/TonightStrip';
import {
  Header,
  IconButton,
  Screen,
  SearchBox,
  Segmented,
  Toolbar,
  useLargeText,
} from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { usePeople } from '../../../../hooks/usePeople';
import { useRefresh } from '../../../../hooks/useRefresh';
import type { ScreenProps } from '../../../../navigation/types';
import ByKana from './ByKana';
import ByShop from './ByShop';
import NoOneYet from './NoOneYet';
import SearchResults from './SearchResults';

const VIEWS = ['kana', 'shop'] as const;

export default function PeopleScreen({ navigation }: ScreenProps<'People'>): ReactElement {
  const { actions, people, tabs } = useStrings();
  const count = usePeople().length;
  const largeText = useLargeText();
  const refresh = useRefresh();
  const [view, setView] = useState<(typeof VIEWS)[number]>('kana');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const add = (): void => navigation.navigate('FriendEdit', {});

  function drawList(): ReactElement {
    if (query) return <SearchResults query={query} />;
    if (count === 0) return <NoOneYet onAdd={add} />;
    return view === 'kana' ? <ByKana /> : <ByShop />;
  }

  return (
    <Screen
      variant="list"
      header={
        <Header
          eyebrow={count > 0 && !largeText ? people.count(count) : undefined}
          title={tabs.people}
          actions={
            <>
              <IconButton icon="refresh" label={actions.refresh} onPress={refresh} />
              <IconButton variant="primary" icon="add" label={people.add} onPress={add} />
            </>
          }
        >
          <SearchBox
            label={people.search.label}
            placeholder={people.search.placeholder}
            value={typed}
            onChangeText={setTyped}
          />
        </Header>
      }
    >
      {!query && <TonightStrip />}
      {!query && count > 0 && (
        <Toolbar>
          <Segmented
            compact
            label={people.views.label}
            options={VIEWS.map((value) => ({ value, title: people.views[value] }))}
            value={view}
            onChange={setView}
          />
        </Toolbar>
      )}
      {drawList()}
    </Screen>
  );
}
