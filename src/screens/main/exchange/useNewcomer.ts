import { useNavigation } from '@react-navigation/native';
import type { Person } from '../../../../domain/book/filing';
import { daysBetween, localDate, timeAt } from '../../../../domain/day';
import type { Meeting } from '../../../../domain/edits';
import { nightOf } from '../../../../domain/night';
import type { LinkedProfile } from '../../../../domain/wire/exchange';
import { useToast } from '../../../components/ui';
import { useAccount } from '../../../context/AppContext';
import { useStrings } from '../../../context/LanguageContext';
import { useBook } from '../../../hooks/useBook';
import { useEndExchange } from '../../../hooks/useEndExchange';
import { useTonight } from '../../../hooks/useTonight';
import { dotted } from '../../../i18n/dotted';
import type { StackNavigation } from '../../../navigation/types';
import { useLookAlikes } from './preview/useLookAlikes';

const DUSK = '17:00';

interface Newcomer {
  name: string;
  /** When they added the user, and where if that is known. */
  occasion: string;
  night: string;
  /** The shop that the user was checked in at when they were added, if any. */
  meeting: Meeting | undefined;
  lookAlikes: Person[];
  preview(): void;
  add(): Promise<void>;
  /** Asks first, and resolves with whether the exchange was ended. */
  remove(): Promise<boolean>;
}

/** Someone under "Added you", and what can be done about them. */
export function useNewcomer(profile: LinkedProfile): Newcomer {
  const {
    dates,
    exchange,
    profile: { noNickname },
  } = useStrings();
  const words = exchange.addedYou;
  const navigation = useNavigation<StackNavigation>();
  const account = useAccount();
  const book = useBook();
  const tonight = useTonight();
  const endExchange = useEndExchange('remove');
  const toast = useToast();

  const { id, nickname } = profile;
  const linkedAt = Date.parse(profile.linkedAt);
  const night = nightOf(linkedAt);
  const shop = book.shop(account.tonight.findShopIdAt(linkedAt) ?? '');
  const meeting = shop && { shopId: shop.id, date: night };
  const recent = [words.when.tonight, words.when.lastNight][daysBetween(night, tonight.night)];
  const afterDark = linkedAt >= localDate(night, DUSK).getTime();
  const when = recent && afterDark ? words.at(recent, timeAt(linkedAt)) : dates.instant(linkedAt);
  const preview = (): void => navigation.navigate('AddedYou', { profileId: id });

  return {
    name: nickname || noNickname,
    occasion: dotted(when, shop?.name),
    night,
    meeting,
    lookAlikes: useLookAlikes(profile),
    preview,
    async add() {
      if (!nickname) return preview();
      await account.links.befriend(profile, { meeting });
      toast(
        shop ? exchange.preview.addedAt(nickname, shop.name) : exchange.preview.added(nickname),
      );
    },
    remove: () => endExchange(id, nickname),
  };
}
