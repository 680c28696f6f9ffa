import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PROVIDER_TITLES } from '../../../domain/wire/social';
import { Banner, Button, Stack, Text } from '../../components/ui';
import { useStores } from '../../context/AppContext';
import { useStrings } from '../../context/LanguageContext';
import { useProviders } from '../../hooks/useProviders';
import { colors, sizes, space } from '../../theme';
import LastUsed from './LastUsed';
import { METHOD_ICONS } from './methodIcons';
import { useAttempt } from './useAttempt';

export default function ProviderButtons(): ReactElement | null {
  const { signIn } = useStores();
  const { auth } = useStrings();
  const { data: providers, isFetched } = useProviders();
  const { attempt, busy, failure } = useAttempt();

  if (!providers && isFetched) return <Banner tint="neutral" message={auth.providersUnknown} />;
  if (!providers?.length) return null;

  return (
    <Stack>
      <View style={styles.divider}>
        <View style={styles.rule} />
        <Text preset="label" tone="faint">
          {auth.or}
        </Text>
        <View style={styles.rule} />
      </View>
      {failure ? <Banner tint="danger" message={failure} /> : null}
      {providers.map((provider) => {
        const title = auth.continueWith(PROVIDER_TITLES[provider]);
        return (
          <LastUsed key={provider} method={provider}>
            <Button
              variant="secondary"
              icon={METHOD_ICONS[provider]}
              title={title}
              // The providers' guidelines don't allow capitals.
              userText={title}
              onPress={() => busy || attempt(() => signIn.withProvider(provider))}
            />
          </LastUsed>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rule: { flex: 1, height: sizes.border, backgroundColor: colors.border },
});
