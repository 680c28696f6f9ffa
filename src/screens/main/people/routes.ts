import type { Routes } from '../../../navigation/types';
import FriendDetailScreen from './detail/FriendDetailScreen';
import FriendEditScreen from './edit/FriendEditScreen';
import EncounterEditScreen from './encounters/EncounterEditScreen';
import EncountersScreen from './encounters/EncountersScreen';
import PeopleScreen from './list/PeopleScreen';

export interface PeopleParams {
  People: undefined;
  FriendDetail: { id: string };
  /** Without `id`, a new friend, who may have been met at `shopId`. */
  FriendEdit: { id?: string; shopId?: string };
  Encounters: { friendId: string };
  EncounterEdit: { friendId: string; id?: string };
}

export const peopleRoutes: Routes<PeopleParams> = {
  People: { screen: PeopleScreen },
  FriendDetail: { screen: FriendDetailScreen },
  FriendEdit: { screen: FriendEditScreen, form: true },
  Encounters: { screen: EncountersScreen },
  EncounterEdit: { screen: EncounterEditScreen, form: true },
};
