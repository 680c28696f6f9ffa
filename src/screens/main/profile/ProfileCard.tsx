import type { ReactElement } from 'react';
import type { Traits } from '../../../../domain/fields';
import TraitsView from '../../../components/TraitsView';
import { Avatar, Card, Stack, Text } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';

interface Props {
  traits: Partial<Traits>;
}

/** A public profile. Its owner's preview and the other side's are this same card. */
export default function ProfileCard({ traits }: Props): ReactElement {
  const words = useStrings().profile;
  const { nickname, reading } = traits;
  return (
    <Card>
      <Stack gap="xs" centered>
        <Avatar size="large" name={nickname || reading || ''} />
        <Text preset={nickname ? 'name' : 'lead'} tone={nickname ? 'main' : 'faint'} centered>
          {nickname || words.noNickname}
        </Text>
        {reading ? (
          <Text preset="small" tone="secondary" centered>
            {reading}
          </Text>
        ) : null}
      </Stack>
      <TraitsView traits={traits} />
    </Card>
  );
}
