import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount, useServices } from '../context/AppContext';
import type { TabParams } from './types';

/** A tapped reminder opens its friend, or else People, where the day's birthdays are at the top. */
export function useReminderTaps(): void {
  const navigation = useNavigation<NavigationProp<TabParams>>();
  const { notifier } = useServices();
  const { notebook } = useAccount();

  useEffect(
    () =>
      notifier.onOpen((friendId) => {
        const person = friendId ? notebook.getState().book.person(friendId) : undefined;
        navigation.navigate(
          'people',
          person
            ? { screen: 'FriendDetail', params: { id: person.id }, initial: false }
            : { screen: 'People', pop: true },
        );
      }),
    [navigation, notifier, notebook],
  );
}
