import type { ReactElement } from 'react';
import type { Shop } from '../../../../../domain/records';
import { qrText } from '../../../../../domain/shareCode';
import { failureKind } from '../../../../api/failure';
import {
  Card,
  EmptyState,
  ErrorState,
  Header,
  LoadingState,
  QrView,
  Screen,
  Text,
} from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useShopShare } from '../../../../hooks/useShopShare';
import { wordFailure } from '../../../../i18n/wordFailure';
import type { ScreenProps } from '../../../../navigation/types';
import SharedShopRows from '../SharedShopRows';
import CodeCard from './CodeCard';

function ShopCode({ shop }: { shop: Shop }): ReactElement {
  const strings = useStrings();
  const words = strings.exchange.shareShop;
  const { data: issued, error, refetch } = useShopShare(shop);

  if (error) {
    const offline = failureKind(error) === 'offline';
    return (
      <ErrorState
        {...(offline && { icon: 'cloud-offline-outline', title: words.offline })}
        message={wordFailure(strings, error)}
        onRetry={refetch}
      />
    );
  }
  if (!issued) return <LoadingState message={words.making} />;

  const { shareId, expiresAt } = issued;
  return (
    <>
      <CodeCard
        shareId={shareId}
        name={shop.name}
        hint={words.expires(strings.dates.instantDay(expiresAt))}
      >
        <QrView value={qrText('shop', shareId)} label={words.label(shop.name)} />
      </CodeCard>
      <Card rows icon="eye-outline" title={words.contents}>
        <SharedShopRows shop={issued.shop} />
      </Card>
      <Text preset="caption" tone="faint" centered>
        {words.promise}
      </Text>
    </>
  );
}

export default function ShareShopScreen({
  navigation,
  route,
}: ScreenProps<'ShareShop'>): ReactElement {
  const words = useStrings().exchange.shareShop;
  const shop = useBook().shop(route.params.id);
  return (
    <Screen
      header={<Header title={words.title} subtitle={words.hint} onBack={navigation.goBack} />}
    >
      {shop ? <ShopCode shop={shop} /> : <EmptyState icon="beer-outline" title={words.gone} />}
    </Screen>
  );
}
