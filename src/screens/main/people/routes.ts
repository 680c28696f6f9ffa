import type { Routes } from '../../../navigation/types';
import PeopleScreen from './PeopleScreen';

export interface PeopleParams {
  People: undefined;
  FriendDetail: { id: string };
  /** Without `id`, a new friend, who may have been met at `shopId`. */
  FriendEdit: { id?: string; shopId?: string };
  EncounterEdit: { friendId: string; id?: string };
}

export const peopleRoutes: Routes<PeopleParams> = {
  People: { screen: PeopleScreen },
};
