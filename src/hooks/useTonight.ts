import { useStore } from 'zustand';
import type { Meeting } from '../../domain/edits';
import type { Shop } from '../../domain/records';
import { useAccount } from '../context/AppContext';

interface TonightView {
  night: string;
  /** Both are missing unless the user is checked in. */
  shop?: Shop;
  meeting?: Meeting;
}

export function useTonight(): TonightView {
  const { tonight, notebook } = useAccount();
  const { night, shopId } = useStore(tonight);
  const shop = useStore(notebook, ({ book }) => (shopId ? book.shop(shopId) : undefined));
  return { night, shop, meeting: shop && { shopId: shop.id, date: night } };
}
