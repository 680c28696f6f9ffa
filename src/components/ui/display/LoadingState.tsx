import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStrings } from '../../../context/LanguageContext';
import { space, tones } from '../../../theme';
import Text from '../text/Text';

interface Props {
  message?: string;
}

export default function LoadingState({ message }: Props): ReactElement {
  const { controls } = useStrings();
  return (
    <View accessible aria-busy style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={tones.accent} />
      <Text tone="secondary" centered>
        {message ?? controls.loading}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xxl },
});
