import type { ReactElement } from 'react';
import type { Person } from '../../../../../domain/book/filing';
import { encounterAt } from '../../../../../domain/edits';
import { canDetachProfile } from '../../../../../domain/published';
import { Banner, Button } from '../../../../components/ui';
import { useAccount } from '../../../../context/AppContext';
import { useStrings } from '../../../../context/LanguageContext';
import { useBook } from '../../../../hooks/useBook';
import { useDetachProfile } from '../../../../hooks/useDetachProfile';
import ProfileCard from '../../profile/ProfileCard';
import PreviewPage from './PreviewPage';
import type { PreviewProps } from './ProfilePreview';
import TheySee from './TheySee';
import { useBefriend } from './useBefriend';
import { useFinish } from './useFinish';

interface Props extends PreviewProps {
  person: Person;
  onDetached(): void;
}

/** A profile that one of the user's friends follows, or did until the exchange ended. */
export default function KnownPreview({
  person,
  profile,
  shareId,
  subtitle,
  linked,
  meeting,
  meetingCard,
  onDetached,
}: Props): ReactElement {
  const { detach, preview: words } = useStrings().exchange;
  const { records } = useAccount();
  const book = useBook();
  const befriend = useBefriend(profile, shareId);
  const finish = useFinish(shareId);
  const detachProfile = useDetachProfile();
  const { id, nickname, friend } = person;
  const metAgain = meeting && !encounterAt(book, id, meeting);

  async function open(): Promise<void> {
    if (meeting) await records.meet(id, meeting);
    await finish('FriendDetail', id);
  }

  return (
    <PreviewPage
      subtitle={subtitle}
      footer={
        linked ? (
          <Button
            title={metAgain ? words.metAgain : words.open(nickname)}
            userText={metAgain ? undefined : nickname}
            onPress={open}
          />
        ) : (
          <>
            <TheySee already={false} />
            <Button title={words.mergeInto} onPress={() => befriend({ meeting })} />
          </>
        )
      }
    >
      {linked ? (
        <Banner tint="good" message={words.alreadyAdded(nickname)} />
      ) : (
        <Banner tint="accent" message={words.addedBefore(nickname)} />
      )}
      <ProfileCard traits={profile} />
      {meetingCard}
      {canDetachProfile(friend) && (
        <Button
          variant="secondary"
          title={detach.title}
          onPress={async () => (await detachProfile(friend)) && onDetached()}
        />
      )}
    </PreviewPage>
  );
}
