import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import {
  LIMITS,
  NO_TRAITS,
  encounterInputSchema,
  friendInputSchema,
  optional,
} from '../../../../../domain/fields';
import { getEditableValues } from '../../../../../domain/published';
import HiddenMemoField from '../../../../components/HiddenMemoField';
import MeetingCard from '../../../../components/MeetingCard';
import TraitFields from '../../../../components/TraitFields';
import { Banner, Button, FormTextField, Header, Screen } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useRecordForm } from '../../../../hooks/useRecordForm';
import { useTonight } from '../../../../hooks/useTonight';
import type { ScreenProps } from '../../../../navigation/types';
import DuplicateHint from './DuplicateHint';
import { useProfileHints } from './useProfileHints';

const formSchema = friendInputSchema.extend({
  meeting: optional(encounterInputSchema.pick({ shopId: true, date: true })),
});

export default function FriendEditScreen({
  navigation,
  route: { params },
}: ScreenProps<'FriendEdit'>): ReactElement {
  const { actions, fields, people } = useStrings();
  const { records } = useAccount();
  const book = useBook();
  const { night, shop } = useTonight();
  // Another phone may merge the friend away while this form is open. The edit follows them.
  const homeId = params.id && (book.person(params.id)?.id ?? params.id);
  const friend = homeId ? book.tables.records.friends.get(homeId) : undefined;
  const shopId = params.shopId ?? shop?.id;
  const { hints, notice } = useProfileHints(friend);

  const { form, id, submit } = useRecordForm({
    id: homeId,
    schema: formSchema,
    initial: friend
      ? getEditableValues(friend)
      : { ...NO_TRAITS, memo: '', meeting: shopId ? { shopId, date: night } : undefined },
    save: ({ values: { meeting, ...values }, before: { meeting: offered, ...before }, ...rest }) =>
      records.saveFriend({ ...rest, values, before }, meeting),
    onSaved: (saved) =>
      friend
        ? navigation.popTo('FriendDetail', { id: saved })
        : navigation.replace('FriendDetail', { id: saved }),
  });
  const { control } = form;

  return (
    <Screen
      variant="form"
      header={
        <Header
          title={friend ? people.edit.title : people.edit.newTitle}
          onBack={navigation.goBack}
        />
      }
      footer={<Button title={actions.save} onPress={submit} />}
    >
      {!friend && (
        <Controller
          control={control}
          name="meeting"
          render={({ field }) => <MeetingCard value={field.value} onChange={field.onChange} />}
        />
      )}
      {notice ? <Banner tint="neutral" icon="sync-outline" message={notice} /> : null}
      <TraitFields
        form={form}
        hints={hints}
        indexed
        autoFocus={!friend}
        belowName={<DuplicateHint form={form} id={id} />}
      />
      <FormTextField
        control={control}
        name="memo"
        label={fields.memo}
        limit={LIMITS.memo}
        multiline
      />
      <HiddenMemoField form={form} recordId={id} />
    </Screen>
  );
}
