import type { ReactElement } from 'react';
import { Lantern, Screen } from '../components/ui';

export default function GuestNavigator(): ReactElement {
  return (
    <Screen variant="cover">
      <Lantern />
    </Screen>
  );
}
