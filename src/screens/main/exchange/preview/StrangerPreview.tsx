import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { LIMITS, traitsSchema } from '../../../../../domain/fields';
import { Button, FormTextField, useToast } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import ProfileCard from '../../profile/ProfileCard';
import MergeOffer from './MergeOffer';
import PreviewPage from './PreviewPage';
import type { PreviewProps } from './ProfilePreview';
import TheySee from './TheySee';
import { useBefriend } from './useBefriend';
import { useLinkExisting } from './useLinkExisting';
import { useLookAlikes } from './useLookAlikes';

const resolver = zodResolver(traitsSchema.pick({ nickname: true }));

/** A profile that no friend follows yet. */
export default function StrangerPreview({
  profile,
  shareId,
  subtitle,
  linked,
  meeting,
  meetingCard,
  children,
}: PreviewProps): ReactElement {
  const { actions, exchange, fields } = useStrings();
  const words = exchange.preview;
  const toast = useToast();
  // An encounter that will be logged unasked must be in sight.
  const [checkedIn] = useState(meeting !== undefined);
  const befriend = useBefriend(profile, shareId);
  const linkExisting = useLinkExisting((intoId) => befriend({ intoId, meeting }));
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { nickname: profile.nickname ?? '' },
  });
  const lookAlikes = useLookAlikes({
    ...profile,
    nickname: useWatch({ control, name: 'nickname' }),
  });

  const add = handleSubmit(async ({ nickname }) => {
    const added = await befriend(profile.nickname ? { meeting } : { meeting, nickname });
    if (added) toast(words.added(nickname));
  });

  return (
    <PreviewPage
      subtitle={subtitle}
      footer={
        <>
          <TheySee already={linked} />
          <Button icon="person-add" title={actions.add} onPress={() => add()} />
        </>
      }
    >
      {checkedIn && meetingCard}
      <ProfileCard traits={profile} />
      {!profile.nickname && (
        <FormTextField
          control={control}
          name="nickname"
          label={fields.nickname}
          hint={words.askNickname}
          limit={LIMITS.nickname}
        />
      )}
      <MergeOffer kind="friends" likely={lookAlikes} onPick={linkExisting} />
      {!checkedIn && meetingCard}
      {children}
    </PreviewPage>
  );
}
