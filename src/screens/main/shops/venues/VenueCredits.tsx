import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Stack, Text, Touchable } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import { useVenueCredits } from '../../../../hooks/useVenueCredits';
import { dotted } from '../../../../i18n/dotted';
import type { StackNavigation } from '../../../../navigation/types';

interface Props {
  /** A server may have a source for every town. About lists them all, with their terms. */
  lines: number;
}

/** Goes beneath every list of venues, as their sources' licences ask. */
export default function VenueCredits({ lines }: Props): ReactElement | null {
  const { hereNow } = useStrings();
  const navigation = useNavigation<StackNavigation>();
  const { data: credits = [] } = useVenueCredits();
  if (credits.length === 0) return null;

  return (
    <Touchable role="link" onPress={() => navigation.navigate('About')}>
      <Stack padded>
        <Text preset="caption" tone="faint" numberOfLines={lines}>
          {hereNow.credits(dotted(...credits.map(({ text, licence }) => `${text} (${licence})`)))}
        </Text>
      </Stack>
    </Touchable>
  );
}
