import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { LIMITS, staffInputSchema } from '../../../../../domain/fields';
import HiddenMemoField from '../../../../components/HiddenMemoField';
import NameFields from '../../../../components/NameFields';
import {
  Banner,
  Button,
  Chip,
  FormTextField,
  Inline,
  Screen,
  Stack,
  useConfirm,
  useToast,
} from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useRecordForm } from '../../../../hooks/useRecordForm';
import type { StackNavigation } from '../../../../navigation/types';

interface Props {
  shopId: string;
  id: string | undefined;
  header: ReactNode;
}

export default function StaffForm({ shopId, id: givenId, header }: Props): ReactElement {
  const { actions, fields, shops } = useStrings();
  const { records } = useAccount();
  const navigation = useNavigation<StackNavigation>();
  const confirm = useConfirm();
  const toast = useToast();
  const book = useBook();
  const saved = givenId ? book.tables.records.staff.get(givenId) : undefined;
  const { name = '', reading = '', role = '', memo = '' } = saved ?? {};
  const words = shops.staff;

  const { form, id, submit, leave } = useRecordForm({
    id: givenId,
    schema: staffInputSchema,
    initial: { shopId, name, reading, role, memo },
    save: records.saveStaff,
    onSaved: () => navigation.popTo('ShopDetail', { id: shopId }),
  });
  const { control } = form;
  const hasRole = useWatch({ control, name: 'role' }) !== '';

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: shops.remove.title(name),
      choices: [{ value: true, title: actions.delete, variant: 'danger' }],
    });
    if (!sure) return;
    await leave(navigation.goBack);
    await records.remove('staff', id);
    toast(shops.remove.done(name), {
      action: { title: actions.undo, onPress: () => records.restore('staff', id) },
    });
  }

  return (
    <Screen
      variant="form"
      header={header}
      footer={<Button title={actions.save} onPress={submit} />}
    >
      {!book.shop(shopId) && (
        <Banner
          message={words.shopGone}
          action={{ title: actions.restore, onPress: () => records.restore('shops', shopId) }}
        />
      )}
      {saved?.deletedAt && (
        <Banner
          message={words.gone}
          action={{ title: actions.restore, onPress: () => records.restore('staff', id) }}
        />
      )}
      <NameFields
        form={form}
        name="name"
        label={fields.name}
        limit={LIMITS.nickname}
        autoFocus={!saved}
      />
      <Stack gap="xs">
        <FormTextField control={control} name="role" label={fields.role} limit={LIMITS.role} />
        {!hasRole && (
          <Inline gap="xs">
            {words.commonRoles.map((common) => (
              <Chip key={common} title={common} onAdd={() => form.setValue('role', common)} />
            ))}
          </Inline>
        )}
      </Stack>
      <FormTextField
        control={control}
        name="memo"
        label={fields.memo}
        placeholder={words.memoExample}
        limit={LIMITS.memo}
        multiline
      />
      <HiddenMemoField form={form} recordId={id} />
      {saved && (
        <Button variant="danger" icon="trash-outline" title={words.remove} onPress={remove} />
      )}
    </Screen>
  );
}
