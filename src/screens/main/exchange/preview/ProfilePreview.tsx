import { useState, type ReactElement, type ReactNode } from 'react';
import type { Meeting } from '../../../../../domain/edits';
import type { PublicProfile } from '../../../../../domain/wire/profile';
import MeetingCard from '../../../../components/MeetingCard';
import { useAccount } from '../../../../context/AppContext';
import KnownPreview from './KnownPreview';
import StrangerPreview from './StrangerPreview';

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

export interface PreviewProps extends Omit<Props, 'night' | 'shopId'> {
  linked: boolean;
  meeting: Meeting | undefined;
  meetingCard: ReactElement;
}

export default function ProfilePreview({ night, shopId, ...given }: Props): ReactElement {
  const { links, notebook } = useAccount();
  const { id } = given.profile;
  // As they were on opening, so that the page doesn't turn into "already added" as it leaves.
  const [known, setKnown] = useState(() => notebook.getState().book.personLinkedTo(id));
  const [linked] = useState(() => links.getState().profiles.has(id));
  const [meeting, setMeeting] = useState<Meeting | null>(shopId ? { shopId, date: night } : null);

  const props: PreviewProps = {
    ...given,
    linked,
    meeting: meeting ?? undefined,
    meetingCard: <MeetingCard value={meeting} night={night} onChange={setMeeting} />,
  };
  if (!known) return <StrangerPreview {...props} />;
  return <KnownPreview {...props} person={known} onDetached={() => setKnown(undefined)} />;
}
