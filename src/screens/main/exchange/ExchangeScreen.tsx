import type { ReactElement } from 'react';
import { Card, Columns, Header, Screen, Stack, Tile } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import { useLinkWatch } from '../../../hooks/useLinkWatch';
import { useRefresh } from '../../../hooks/useRefresh';
import type { ScreenProps } from '../../../navigation/types';
import { useMyProfile } from '../profile/useMyProfile';
import WhatOthersSeeRow from '../profile/WhatOthersSeeRow';
import AddedYouCard from './AddedYouCard';
import KeptCodesCard from './KeptCodesCard';
import NicknameCard from './NicknameCard';

const WATCH_MS = 10_000;

export default function ExchangeScreen({ navigation }: ScreenProps<'Exchange'>): ReactElement {
  const { exchange, tabs } = useStrings();
  const { tiles } = exchange;
  const refresh = useRefresh();
  const { traits } = useMyProfile();
  useLinkWatch(WATCH_MS);

  return (
    <Screen
      header={<Header eyebrow={exchange.eyebrow} title={tabs.exchange} />}
      onRefresh={refresh}
    >
      {traits.nickname === '' && <NicknameCard />}
      <Stack>
        <Columns>
          <Tile
            icon="qr-code-outline"
            {...tiles.myQr}
            onPress={() => navigation.navigate('MyQr')}
          />
          <Tile icon="scan-outline" {...tiles.scan} onPress={() => navigation.navigate('Scan')} />
        </Columns>
        <Columns>
          <Tile icon="copy-outline" {...tiles.myId} onPress={() => navigation.navigate('MyId')} />
          <Tile
            icon="keypad-outline"
            {...tiles.enterId}
            onPress={() => navigation.navigate('EnterId')}
          />
        </Columns>
      </Stack>
      <KeptCodesCard />
      <AddedYouCard />
      <Card rows>
        <WhatOthersSeeRow />
      </Card>
    </Screen>
  );
}
