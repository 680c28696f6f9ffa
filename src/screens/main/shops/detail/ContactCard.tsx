import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Shop } from '../../../../../domain/records';
import { callLink } from '../../../../../domain/shopDetails';
import { Card, Icon, ListRow, useToast } from '../../../../components/ui';
import { useServices } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import type { StackNavigation } from '../../../../navigation/types';

interface Props {
  shop: Shop;
}

export default function ContactCard({ shop: { id, name, address, phone } }: Props): ReactElement {
  const words = useStrings().shops.detail;
  const { system } = useServices();
  const navigation = useNavigation<StackNavigation>();
  const toast = useToast();
  const link = callLink(phone);

  async function copyAddress(): Promise<void> {
    await system.copy(address);
    toast(words.addressCopied);
  }

  return (
    <Card rows>
      {address === '' && phone === '' && (
        <ListRow
          chevron
          icon="location-outline"
          tint="neutral"
          title={words.addContact}
          onPress={() => navigation.navigate('ShopEdit', { id, name })}
        />
      )}
      {address !== '' && (
        <ListRow
          icon="location-outline"
          title={address}
          aria-label={words.copyAddress(address)}
          trailing={<Icon name="copy-outline" size="small" tone="faint" />}
          onPress={copyAddress}
        />
      )}
      {phone !== '' && (
        <ListRow
          role="link"
          icon="call-outline"
          title={phone}
          tone={link ? 'accent' : 'main'}
          aria-label={words.call(phone)}
          onPress={link ? () => system.openUrl(link) : undefined}
        />
      )}
    </Card>
  );
}
