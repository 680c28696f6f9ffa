import type { ReactElement } from 'react';
import HiddenMemoCard from '../../../../components/HiddenMemoCard';
import RecordGone from '../../../../components/RecordGone';
import { Card, Screen, Text } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useRefresh } from '../../../../hooks/useRefresh';
import { useTonight } from '../../../../hooks/useTonight';
import type { ScreenProps } from '../../../../navigation/types';
import CheckInBar from './CheckInBar';
import ContactCard from './ContactCard';
import RegularsCard from './RegularsCard';
import ShopHeader from './ShopHeader';
import StaffCard from './StaffCard';

export default function ShopDetailScreen({ route }: ScreenProps<'ShopDetail'>): ReactElement {
  const { fields } = useStrings();
  const refresh = useRefresh();
  const shop = useBook().shop(route.params.id);
  // At the counter it is the names that are needed first, not the way there.
  const here = useTonight().shop === shop;
  if (!shop) return <RecordGone kind="shops" id={route.params.id} />;

  return (
    <Screen
      key={shop.id}
      headerScrolls
      header={<ShopHeader shop={shop} />}
      footer={<CheckInBar shop={shop} />}
      onRefresh={refresh}
    >
      {!here && <ContactCard shop={shop} />}
      <RegularsCard shopId={shop.id} />
      <StaffCard shopId={shop.id} />
      {here && <ContactCard shop={shop} />}
      {shop.memo !== '' && (
        <Card title={fields.memo} icon="document-text-outline">
          <Text selectable>{shop.memo}</Text>
        </Card>
      )}
      <HiddenMemoCard recordId={shop.id} />
    </Screen>
  );
}
