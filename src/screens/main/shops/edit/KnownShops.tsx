import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { likelyShops } from '../../../../../domain/duplicates';
import type { Shop } from '../../../../../domain/records';
import { Card, SectionBand } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import ShopRow from '../ShopRow';
import type { ShopForm } from './shopForm';

const SHOWN = 3;

interface Props {
  form: ShopForm;
  id: string;
  /** The shops that were saved from venues that the lookup found. */
  found: readonly Shop[];
  onPress(shop: Shop): unknown;
}

/** Points out saved shops that this form may be about to repeat. */
export default function KnownShops({
  form: { control },
  id,
  found,
  onPress,
}: Props): ReactElement | null {
  const { lookup } = useStrings().shops;
  const book = useBook();
  const [name, phone] = useWatch({ control, name: ['name', 'phone'] });
  const saved = book.shop(id);
  const alike =
    saved?.name === name && saved.phone === phone ? [] : likelyShops(book, { id, name, phone });
  const known = [...new Set([...alike, ...found])].filter((shop) => shop.id !== id);
  if (known.length === 0) return null;

  return (
    <Card rows>
      <SectionBand title={lookup.known} />
      {known.slice(0, SHOWN).map((shop) => (
        <ShopRow key={shop.id} starred shop={shop} onPress={() => onPress(shop)} />
      ))}
    </Card>
  );
}
