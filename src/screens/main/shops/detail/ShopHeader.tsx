import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Shop } from '../../../../../domain/records';
import { textLength } from '../../../../../domain/text';
import { Header, IconButton, useLargeText } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useTonight } from '../../../../hooks/useTonight';
import type { StackNavigation } from '../../../../navigation/types';
import { useShopMenu } from './useShopMenu';

/** As many characters as two lines hold between the buttons, on the narrowest phone. */
const FITS_BETWEEN = 10;

interface Props {
  shop: Shop;
}

export default function ShopHeader({ shop }: Props): ReactElement {
  const { actions, shops } = useStrings();
  const navigation = useNavigation<StackNavigation>();
  const { id, name, reading } = shop;
  const here = useTonight().shop?.id === id;
  const large = useLargeText();
  const openMenu = useShopMenu(shop);

  return (
    <Header
      typed
      wide={large || textLength(name) > FITS_BETWEEN}
      eyebrow={here ? shops.tonight.here : undefined}
      title={name}
      subtitle={reading === name ? undefined : reading}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon="qr-code-outline"
            label={shops.detail.share}
            onPress={() => navigation.navigate('ShareShop', { id })}
          />
          <IconButton icon="ellipsis-horizontal" label={actions.more} onPress={openMenu} />
        </>
      }
    />
  );
}
