import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { encounterAt } from '../../../../../domain/edits';
import { LIMITS, encounterInputSchema } from '../../../../../domain/fields';
import ShopPicker from '../../../../components/ShopPicker';
import {
  Banner,
  Button,
  FormDateField,
  FormTextField,
  Screen,
  SelectField,
  useConfirm,
  useToast,
} from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useRecordForm } from '../../../../hooks/useRecordForm';
import { useToday } from '../../../../hooks/useToday';
import { useTonight } from '../../../../hooks/useTonight';
import type { StackNavigation } from '../../../../navigation/types';

interface Props {
  friendId: string;
  id: string | undefined;
  header: ReactNode;
}

export default function EncounterForm({ friendId, id: givenId, header }: Props): ReactElement {
  const { actions, fields, forms, people } = useStrings();
  const words = people.encounters;
  const { records } = useAccount();
  const navigation = useNavigation<StackNavigation>();
  const confirm = useConfirm();
  const toast = useToast();
  const book = useBook();
  const today = useToday();
  const { night, meeting } = useTonight();
  const stored = givenId && book.tables.records.encounters.get(givenId);

  const { form, id, submit, leave } = useRecordForm({
    id: givenId,
    schema: encounterInputSchema,
    initial: stored
      ? encounterInputSchema.parse(stored)
      : { friendId, shopId: meeting?.shopId ?? '', date: night, note: '' },
    save: records.saveEncounter,
  });
  const { control } = form;
  const { field: shopId, fieldState } = useController({ control, name: 'shopId' });
  const date = useWatch({ control, name: 'date' });
  const [choosing, setChoosing] = useState(false);
  const logged = encounterAt(book, friendId, { shopId: shopId.value, date });

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: words.removeTitle,
      choices: [{ value: true, title: actions.delete, variant: 'danger' }],
    });
    if (!sure) return;
    await records.remove('encounters', id);
    toast(words.removed, {
      action: { title: actions.undo, onPress: () => records.restore('encounters', id) },
    });
    await leave(navigation.goBack);
  }

  return (
    <Screen
      variant="form"
      header={header}
      footer={<Button title={actions.save} onPress={submit} />}
    >
      <SelectField
        label={fields.shop}
        icon="beer-outline"
        placeholder={words.chooseShop}
        value={shopId.value && (book.shop(shopId.value)?.name ?? forms.unknownShop)}
        error={fieldState.error && words.shopMissing}
        onPress={() => setChoosing(true)}
      />
      <FormDateField
        control={control}
        name="date"
        label={fields.date}
        hint={date === night && night !== today ? words.nightHint : undefined}
        max={date > today ? date : today}
      />
      {!stored && logged && logged.id !== id && (
        <Banner
          message={words.sameNight}
          action={{
            title: words.openIt,
            onPress: () => navigation.replace('EncounterEdit', { friendId, id: logged.id }),
          }}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={fields.note}
        placeholder={words.noteExample}
        limit={LIMITS.memo}
        multiline
      />
      {stored && (
        <Button variant="danger" icon="trash-outline" title={words.remove} onPress={remove} />
      )}
      {choosing && (
        <ShopPicker
          value={shopId.value}
          onChange={shopId.onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
