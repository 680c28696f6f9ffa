import type { ReactElement } from 'react';
import { NEAR_DAYS, upcomingBirthdays } from '../../../../../domain/birthdays';
import type { Birthday } from '../../../../../domain/fields';
import { Banner } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useToday } from '../../../../hooks/useToday';
import { dotted } from '../../../../i18n/dotted';

interface Props {
  birthday: Birthday;
}

export default function BirthdayBanner({ birthday }: Props): ReactElement | null {
  const words = useStrings().people.birthdays;
  const [near] = upcomingBirthdays([{ birthday }], useToday(), NEAR_DAYS);
  if (!near) return null;

  const message = dotted(
    words.notice(near.inDays),
    near.turns !== undefined && words.turns(near.turns),
  );
  return <Banner tint="accent" icon="gift-outline" message={message} />;
}
