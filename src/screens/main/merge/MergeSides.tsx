import type { ReactElement } from 'react';
import { Avatar, Badge, Columns, Stack, Text } from '../../../components/ui';
import { useStrings } from '../../../context/LanguageContext';
import type { Side } from './pairing';

interface Props {
  target: Side;
  source: Side;
}

/** Heads the two columns of choices. */
export default function MergeSides({ target, source }: Props): ReactElement {
  const { exchange, merge: words } = useStrings();
  return (
    <Columns gap="sm">
      {[target, source].map((side, column) => (
        <Stack key={column} gap="xs" centered>
          <Avatar size="medium" name={side.name} />
          <Text preset="strong" centered numberOfLines={2}>
            {side.name}
          </Text>

          {side === target ? (
            <Badge tint="accent" title={words.stays} />
          ) : (
            <Badge tint="neutral" title={words.mergedIn} />
          )}
          <Text preset="caption" tone="faint" centered>
            {side.id ? words.encounters(side.encounters) : exchange.preview.sharedShop}
          </Text>
        </Stack>
      ))}
    </Columns>
  );
}
