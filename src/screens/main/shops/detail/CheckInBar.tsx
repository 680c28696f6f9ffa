import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Shop } from '../../../../../domain/records';
import {
  Button,
  Columns,
  useLargeText,
  useMenu,
  useSingleTap,
  useToast,
} from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useTonight } from '../../../../hooks/useTonight';
import type { StackNavigation } from '../../../../navigation/types';

interface Props {
  shop: Shop;
}

/** "I'm here", and once checked in, what a night at the counter calls for. */
export default function CheckInBar({ shop }: Props): ReactElement {
  const { actions, shops } = useStrings();
  const { tonight } = useAccount();
  const navigation = useNavigation<StackNavigation>();
  const { shop: here } = useTonight();
  // Two buttons in large text would crowd out the names, and their card offers the second too.
  const roomy = !useLargeText();
  const once = useSingleTap();
  const openMenu = useMenu();
  const toast = useToast();
  const words = shops.tonight;

  async function checkOut(): Promise<void> {
    await tonight.checkOut();
    toast(words.checkedOut, {
      action: { title: actions.undo, onPress: () => tonight.checkIn(shop.id) },
    });
  }

  function moveOn(): void {
    openMenu({
      title: words.leaving(shop.name),
      items: [
        { ...words.next, icon: 'navigate-outline', onPress: () => navigation.navigate('HereNow') },
        { ...words.home, icon: 'moon-outline', onPress: checkOut },
      ],
    });
  }

  if (here?.id !== shop.id) {
    return (
      <Button
        icon="location"
        title={words.checkIn}
        onPress={() => once(() => tonight.checkIn(shop.id))}
      />
    );
  }
  return (
    <Columns gap="sm">
      <Button variant="secondary" title={words.moveOn} onPress={() => once(moveOn)} />
      {roomy && (
        <Button
          icon="add"
          title={words.newFace}
          onPress={() => once(() => navigation.navigate('FriendEdit', { shopId: shop.id }))}
        />
      )}
    </Columns>
  );
}
