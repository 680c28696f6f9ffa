import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Traits } from '../../../../domain/fields';
import TraitsView from '../../../components/TraitsView';
import { Avatar, Card, Text } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import { space } from '../../../theme';

interface Props {
  traits: Partial<Traits>;
}

/** A public profile. Its owner's preview and the other side's are this same card. */
export default function ProfileCard({ traits }: Props): ReactElement {
  const words = useStrings().profile;
  const { nickname, reading } = traits;
  return (
    <Card>
      <View style={styles.face}>
        <Avatar size="large" name={nickname || reading || ''} />
        <View style={styles.names}>
          <Text preset={nickname ? 'name' : 'lead'} tone={nickname ? 'main' : 'faint'}>
            {nickname || words.noNickname}
          </Text>
          {reading ? (
            <Text preset="small" tone="secondary">
              {reading}
            </Text>
          ) : null}
        </View>
      </View>
      <TraitsView traits={traits} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // A name too long to stand beside the portrait goes beneath it.
  face: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg },
  names: { flexShrink: 1 },
});
