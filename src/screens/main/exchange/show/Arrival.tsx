import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LinkedProfile } from '../../../../../domain/wire/exchange';
import { Button, ListRow, Rows, useAnnouncement } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useNewcomer } from '../useNewcomer';

interface Props {
  profile: LinkedProfile;
}

/** Someone who has just taken the code on show. */
export default function Arrival({ profile }: Props): ReactElement {
  const { actions, exchange } = useStrings();
  const words = exchange.addedYou;
  const { name, lookAlikes, preview, add } = useNewcomer(profile);
  const [lookAlike] = lookAlikes;
  useAnnouncement(`${name}: ${words.arrived}`);

  return (
    <View role="status">
      <Rows>
        <ListRow
          clipped
          avatar={profile.nickname ?? ''}
          title={name}
          subtitle={words.arrived}
          detail={lookAlike && words.mayBe(lookAlike.nickname)}
          onPress={preview}
          control={
            <Button
              compact
              title={actions.add}
              label={words.add(name)}
              onPress={lookAlike ? preview : add}
            />
          }
        />
      </Rows>
    </View>
  );
}
