import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { SignInMethod } from '../../../domain/wire/social';
import { Badge } from '../../components/ui';
import { useStores } from '../../context/AppContext';
import { useStrings } from '../../context/LanguageContext';
import { colors, space } from '../../theme';

interface Props {
  method: SignInMethod;
  children: ReactNode;
}

/** Marks a button if it is how this phone last signed in, since another may open an empty account. */
export default function LastUsed({ method, children }: Props): ReactElement {
  const { auth } = useStrings();
  const isLast = useStore(useStores().settings, (settings) => settings.lastSignInMethod === method);
  return (
    <View>
      {children}
      {isLast && (
        <View style={styles.mark}>
          <Badge title={auth.lastUsed} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    bottom: '100%',
    right: space.md,
    marginBottom: -space.sm,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
});
