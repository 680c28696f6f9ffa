import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Meeting } from '../../../../../domain/edits';
import { LIMITS, traitsSchema } from '../../../../../domain/fields';
import type { PublicProfile } from '../../../../../domain/wire/profile';
import MeetingCard from '../../../../components/MeetingCard';
import { Banner, Button, Card, FormTextField, useToast } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import type { Befriending } from '../../../../store/links';
import ProfileCard from '../../profile/ProfileCard';
import WhatOthersSeeRow from '../../profile/WhatOthersSeeRow';
import MergeOffer from './MergeOffer';
import PreviewPage from './PreviewPage';
import { useFinish } from './useFinish';
import { useLinkExisting } from './useLinkExisting';
import { useLookAlikes } from './useLookAlikes';

const resolver = zodResolver(traitsSchema.pick({ nickname: true }));

interface Props {
  profile: PublicProfile;
  /** Left out for someone who has added the user, as the exchange is then made already. */
  shareId?: string;
  subtitle: string;
  /** When they were met and, if the user was checked in, where. */
  night: string;
  shopId?: string;
  /** Further actions, at the end of the page. */
  children?: ReactNode;
}

export default function ProfilePreview({
  profile,
  shareId,
  subtitle,
  night,
  shopId,
  children,
}: Props): ReactElement {
  const { actions, exchange, fields } = useStrings();
  const words = exchange.preview;
  const { codes, links, notebook } = useAccount();
  const finish = useFinish(shareId);
  const toast = useToast();

  // As they were on opening, so that the page doesn't turn into "already added" as it leaves.
  const [known] = useState(() => notebook.getState().book.personLinkedTo(profile.id));
  const [linked] = useState(() => links.getState().profiles.has(profile.id));
  const [meeting, setMeeting] = useState<Meeting | null>(shopId ? { shopId, date: night } : null);
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { nickname: profile.nickname ?? '' },
  });
  const lookAlikes = useLookAlikes({
    ...profile,
    nickname: useWatch({ control, name: 'nickname' }),
  });

  async function befriend(choice: Befriending = {}): Promise<void> {
    const how = { ...choice, meeting: meeting ?? undefined };
    const id = await (shareId ? codes.accept(shareId, how) : links.befriend(profile, how));
    await finish('FriendDetail', id);
  }

  const linkExisting = useLinkExisting((intoId) => befriend({ intoId }));
  const add = handleSubmit(async ({ nickname }) => {
    await befriend(profile.nickname ? {} : { nickname });
    toast(words.added(nickname));
  });

  const cards = (
    <>
      <MeetingCard value={meeting} night={night} onChange={setMeeting} />
      <Card rows>
        <WhatOthersSeeRow title={linked ? words.theySeeNow : words.theySee} />
      </Card>
      {children}
    </>
  );

  if (known) {
    const { nickname } = known;
    const title = linked ? (meeting ? words.metAgain : words.open(nickname)) : words.mergeInto;
    return (
      <PreviewPage
        subtitle={subtitle}
        footer={<Button title={title} userText={nickname} onPress={() => befriend()} />}
      >
        <Banner
          tint={linked ? 'good' : 'accent'}
          message={linked ? words.alreadyAdded(nickname) : words.addedBefore(nickname)}
        />
        <ProfileCard traits={profile} />
        {cards}
      </PreviewPage>
    );
  }

  const offer = <MergeOffer kind="friends" likely={lookAlikes} onPick={linkExisting} />;
  return (
    <PreviewPage
      subtitle={subtitle}
      footer={<Button icon="person-add" title={actions.add} onPress={() => add()} />}
    >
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
      {lookAlikes.length > 0 && offer}
      {cards}
      {lookAlikes.length === 0 && offer}
    </PreviewPage>
  );
}
