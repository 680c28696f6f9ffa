import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { LIMITS, traitsSchema } from '../../../../domain/fields';
import NameFields from '../../../components/NameFields';
import { Button, Card, Text } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useMyProfile } from '../profile/useMyProfile';

const resolver = zodResolver(traitsSchema.pick({ nickname: true, reading: true }));

/** Asks someone who has no nickname yet for one. */
export default function NicknameCard(): ReactElement {
  const { actions, exchange, fields } = useStrings();
  const { profile } = useAccount();
  const { traits } = useMyProfile();
  const form = useForm({ resolver, defaultValues: { nickname: '', reading: traits.reading } });
  const save = form.handleSubmit((name) => profile.save({ ...traits, ...name }, traits));

  return (
    <Card icon="happy-outline" title={exchange.nickname.title}>
      <Text preset="small" tone="secondary">
        {exchange.nickname.message}
      </Text>
      <NameFields form={form} name="nickname" label={fields.nickname} limit={LIMITS.nickname} />
      <Button title={actions.save} onPress={() => save()} />
    </Card>
  );
}
