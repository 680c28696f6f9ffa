import { useDeferredValue, useState, type ReactElement } from 'react';
import TonightStrip from '../../../../components/TonightStrip';
import { Button, Header, IconButton, Screen, SearchBox } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useRefresh } from '../../../../hooks/useRefresh';
import type { ScreenProps } from '../../../../navigation/types';
import ShopList from './ShopList';

export default function ShopsScreen({ navigation }: ScreenProps<'Shops'>): ReactElement {
  const { actions, hereNow, shops, tabs } = useStrings();
  const count = useBook().shops().length;
  const refresh = useRefresh();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  return (
    <Screen
      variant="list"
      header={
        <Header
          eyebrow={count > 0 ? shops.count(count) : undefined}
          title={tabs.shops}
          actions={
            <>
              <IconButton icon="refresh" label={actions.refresh} onPress={refresh} />
              <IconButton
                icon="add"
                label={shops.add}
                onPress={() => navigation.navigate('ShopEdit', {})}
              />
            </>
          }
        >
          <SearchBox
            label={shops.search.label}
            placeholder={shops.search.placeholder}
            value={typed}
            onChangeText={setTyped}
          />
        </Header>
      }
      footer={
        !query && (
          <Button
            icon="navigate"
            title={hereNow.title}
            onPress={() => navigation.navigate('HereNow')}
          />
        )
      }
    >
      {!query && <TonightStrip />}
      <ShopList query={query} />
    </Screen>
  );
}
