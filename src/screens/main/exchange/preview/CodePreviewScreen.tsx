import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatShareId } from '../../../../../domain/shareCode';
import { failureKind } from '../../../../api/failure';
import { Banner, Button, Columns, ErrorState, LoadingState } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useCodeLookup } from '../../../../hooks/useCodeLookup';
import { useTonight } from '../../../../hooks/useTonight';
import { wordFailure } from '../../../../i18n/wordFailure';
import type { ScreenProps } from '../../../../navigation/types';
import PreviewPage from './PreviewPage';
import ProfilePreview from './ProfilePreview';
import ShopPreview from './ShopPreview';

const ICONS = { nothing: 'help', ownProfile: 'person-outline', ownShop: 'beer-outline' } as const;

export default function CodePreviewScreen({
  navigation,
  route,
}: ScreenProps<'CodePreview'>): ReactElement {
  const { shareId, fromSavedCodes } = route.params;
  const strings = useStrings();
  const words = strings.exchange.preview;
  const book = useBook();
  const tonight = useTonight();
  const { data: found, error, refetch } = useCodeLookup(route.params);
  const kept = useStore(useAccount().keptCodes, ({ codes }) =>
    codes.find((code) => code.shareId === shareId),
  );
  const subtitle = `${strings.exchange.id} ${formatShareId(shareId)}`;

  if (found?.kind === 'shop') return <ShopPreview shareId={shareId} shop={found.shop} />;
  if (found?.kind === 'profile') {
    // A saved code that is scanned again while checked in is tonight's meeting.
    const savedCode = fromSavedCodes || !tonight.shop ? kept : undefined;
    const shop = savedCode ? book.shop(savedCode.shopId ?? '') : tonight.shop;
    return (
      <ProfilePreview
        profile={found.profile}
        shareId={shareId}
        subtitle={subtitle}
        night={(savedCode ?? tonight).night}
        shopId={shop?.id}
      />
    );
  }

  const offline = failureKind(error) === 'offline';
  const done = <Button title={strings.actions.done} onPress={() => navigation.popToTop()} />;
  const { scan, enterId } = strings.exchange.tiles;
  const again = (
    <Columns gap="sm">
      <Button variant="secondary" title={scan.title} onPress={() => navigation.popTo('Scan')} />
      <Button
        variant="secondary"
        title={enterId.title}
        onPress={() => navigation.popTo('EnterId')}
      />
    </Columns>
  );
  return (
    <PreviewPage subtitle={subtitle} footer={found ? again : error && done}>
      {found && <ErrorState icon={ICONS[found.kind]} {...words[found.kind]} />}
      {error && (
        <ErrorState
          {...(offline
            ? { icon: 'cloud-offline-outline', ...words.offline }
            : { message: wordFailure(strings, error) })}
          onRetry={refetch}
        >
          {kept && <Banner tint="good" icon="bookmark-outline" message={words.kept} />}
        </ErrorState>
      )}
      {!found && !error && <LoadingState message={words.looking} />}
    </PreviewPage>
  );
}
