import type { ReactElement } from 'react';
import { LIMITS, shopInputSchema } from '../../../../../domain/fields';
import type { Shop } from '../../../../../domain/records';
import HiddenMemoField from '../../../../components/HiddenMemoField';
import { Button, FormTextField, Header, Screen } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useRecordForm } from '../../../../hooks/useRecordForm';
import { useTonight } from '../../../../hooks/useTonight';
import type { ScreenProps } from '../../../../navigation/types';
import { useOpenShop } from '../useOpenShop';
import PositionField from './PositionField';
import { startingValues } from './shopForm';
import ShopNameFields from './ShopNameFields';

/** What would be lost by leaving a form in which a name was typed only to look it up. */
const WRITTEN = ['address', 'phone', 'memo'] as const;

export default function ShopEditScreen({
  navigation,
  route: { params },
}: ScreenProps<'ShopEdit'>): ReactElement {
  const { actions, fields, shops } = useStrings();
  const { records, tonight } = useAccount();
  const book = useBook();
  const openShop = useOpenShop();
  const checksIn = useTonight().night === params.hereOn;
  // A draft that is reopened later, from People, may be far from the shop.
  const onTheSpot = navigation.getState().routes.some(({ name }) => name === 'HereNow');
  // Another phone may merge the shop away while this form is open. The edit follows it.
  const homeId = params.id && (book.shop(params.id)?.id ?? params.id);
  const saved = homeId ? book.tables.records.shops.get(homeId) : undefined;
  const initial = shopInputSchema.safeParse(saved).data ?? startingValues(params);

  async function arriveAt(shopId: string): Promise<void> {
    if (checksIn) await tonight.checkIn(shopId);
    openShop(shopId);
  }

  const { form, id, submit, leave } = useRecordForm({
    id: homeId,
    schema: shopInputSchema,
    initial,
    save: records.saveShop,
    onSaved: (shopId) =>
      saved ? navigation.popTo('ShopDetail', { id: shopId }) : arriveAt(shopId),
  });
  const { control } = form;

  function showInstead(shop: Shop): unknown {
    const values = form.getValues();
    const written = values.hiddenMemo || WRITTEN.some((field) => values[field] !== initial[field]);
    return saved || written
      ? navigation.navigate('ShopDetail', { id: shop.id })
      : leave(() => arriveAt(shop.id));
  }

  return (
    <Screen
      variant="form"
      header={
        <Header
          title={saved ? shops.edit.title : shops.edit.newTitle}
          subtitle={checksIn ? shops.edit.checksIn : undefined}
          onBack={navigation.goBack}
        />
      }
      footer={<Button title={actions.save} onPress={submit} />}
    >
      <ShopNameFields form={form} id={id} saved={saved} start={params} onKnown={showInstead} />
      <FormTextField
        control={control}
        name="address"
        label={fields.address}
        limit={LIMITS.address}
        multiline
        submitBehavior="blurAndSubmit"
      />
      <FormTextField
        control={control}
        name="phone"
        label={fields.phone}
        limit={LIMITS.phone}
        inputMode="tel"
      />
      <PositionField form={form} here={params.position} awaited={onTheSpot && params.fixAwaited} />
      <FormTextField
        control={control}
        name="memo"
        label={fields.memo}
        placeholder={shops.edit.memoExample}
        limit={LIMITS.memo}
        multiline
      />
      <HiddenMemoField form={form} recordId={id} />
    </Screen>
  );
}
