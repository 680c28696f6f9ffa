import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { nameOf, readingOf, respell, type Spelling } from '../../domain/autoReading';
import { shopInputSchema, type ShopInput } from '../../domain/fields';
import { fold } from '../../domain/kana';
import { BLANK_SHOP } from '../../domain/shopDetails';
import { useAccount, useServices } from '../context/AppContext';
import { useStrings } from '../context/LanguageContext';
import { useBook } from '../hooks/useBook';
import { useTonight } from '../hooks/useTonight';
import { wordProblem } from '../i18n/wordProblem';
import { EmptyState, Icon, ListRow, SearchBox, Sheet, Stack } from './ui';

interface Props {
  value?: string;
  onChange(shopId: string): unknown;
  /** Also called after a choice. */
  onClose(): void;
}

/** A sheet, open while mounted, to choose a shop. A name that isn't saved yet makes a new one. */
export default function ShopPicker({ value, onChange, onClose }: Props): ReactElement {
  const strings = useStrings();
  const words = strings.forms.shopPicker;
  const { random } = useServices();
  const { records } = useAccount();
  const book = useBook();
  const { shop: here } = useTonight();
  const [newId] = useState(() => random.uuid());
  const [spelling, setSpelling] = useState<Spelling>([]);
  const name = nameOf(spelling).trim();

  const shops = useMemo(() => {
    if (name) return book.findShops(name);
    return here ? [here, ...book.shops().filter((shop) => shop !== here)] : book.shops();
  }, [book, name, here]);
  const chosen = value && book.shop(value);
  const isNew = name !== '' && !shops.some((shop) => fold(shop.name) === fold(name));
  const { data: newShop, error } = shopInputSchema.safeParse({
    ...BLANK_SHOP,
    name,
    reading: readingOf(spelling),
  });

  async function choose(id: string): Promise<void> {
    await onChange(id);
    onClose();
  }

  async function create(values: ShopInput): Promise<void> {
    await records.saveShop({ id: newId, values });
    await choose(newId);
  }

  return (
    <Sheet list title={words.title} onClose={onClose}>
      <Stack padded>
        <SearchBox
          label={words.search}
          value={nameOf(spelling)}
          autoFocus={book.shops().length === 0}
          onChangeText={(typed) => setSpelling((before) => respell(before, typed))}
        />
      </Stack>
      <FlashList
        data={shops}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={name ? null : <EmptyState icon="beer-outline" {...words.empty} />}
        // Beneath the matches, so that half a name doesn't become a second shop by a hasty tap.
        ListFooterComponent={
          isNew ? (
            <ListRow
              icon="add"
              title={words.create(name)}
              subtitle={error ? wordProblem(strings, error.issues[0]?.message) : words.createHint}
              disabled={!newShop}
              onPress={() => newShop && create(newShop)}
            />
          ) : null
        }
        renderItem={({ item: shop }) => (
          <ListRow
            icon={shop === here ? 'location' : 'beer-outline'}
            tint={shop === here ? 'accent' : 'neutral'}
            title={shop.name}
            subtitle={shop.address || shop.reading}
            badge={shop === here ? words.tonight : undefined}
            trailing={
              shop === chosen && <Icon name="checkmark" tone="accent" label={words.chosen} />
            }
            clipped
            onPress={() => choose(shop.id)}
          />
        )}
      />
    </Sheet>
  );
}
