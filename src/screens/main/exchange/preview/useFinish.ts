import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../../../context/AppContext';
import type { StackNavigation } from '../../../../navigation/types';

type Finish = (detail: 'FriendDetail' | 'ShopDetail', id: string) => Promise<void>;

/** Lets go of a code that has been used, and opens its record with only Exchange behind it. */
export function useFinish(shareId?: string): Finish {
  const navigation = useNavigation<StackNavigation>();
  const { keptCodes } = useAccount();
  return async (detail, id) => {
    // A second tap, or a slow reply to someone who has left, must not move the user again.
    if (navigation.isFocused()) {
      navigation.popToTop();
      navigation.navigate(detail, { id });
    }
    if (shareId) await keptCodes.drop(shareId);
  };
}
