import type { ReactElement } from 'react';
import { Card, ListRow, Screen } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import { useRefresh } from '../../../hooks/useRefresh';
import type { ScreenProps } from '../../../navigation/types';
import TidyUpCard from '../merge/TidyUpCard';
import PublicProfileCard from '../profile/PublicProfileCard';
import UnsentProfileBanner from '../profile/UnsentProfileBanner';
import WhatOthersSeeRow from '../profile/WhatOthersSeeRow';
import ExportRow from './account/ExportRow';
import SignOutRow from './account/SignOutRow';
import LanguageRow from './LanguageRow';
import MeHeader from './MeHeader';
import RemindersBanner from './RemindersBanner';
import RemindersCard from './RemindersCard';
import SyncCard from './SyncCard';

export default function MeScreen({ navigation }: ScreenProps<'Me'>): ReactElement {
  const refresh = useRefresh();
  const { account, me } = useStrings();
  return (
    <Screen header={<MeHeader />} headerScrolls onRefresh={refresh}>
      <RemindersBanner />
      <UnsentProfileBanner />
      <PublicProfileCard>
        <WhatOthersSeeRow />
      </PublicProfileCard>
      <SyncCard />
      <RemindersCard />
      <TidyUpCard />
      <Card rows title={me.myData}>
        <ExportRow />
        <ListRow
          chevron
          icon="lock-closed-outline"
          title={account.transfer.title}
          subtitle={account.transfer.hint}
          onPress={() => navigation.navigate('MemoTransfer')}
        />
      </Card>
      <Card rows title={me.app}>
        <LanguageRow />
        <ListRow
          chevron
          icon="information-circle-outline"
          title={me.about.title}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <Card rows title={me.account}>
        <ListRow
          chevron
          icon="key-outline"
          title={account.methods.title}
          onPress={() => navigation.navigate('SignInMethods')}
        />
        <SignOutRow />
        <ListRow
          chevron
          icon="trash-outline"
          tint="danger"
          tone="danger"
          title={account.deletion.title}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  );
}
