import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../../components/ui';
import { useStrings } from '../../../../context/LanguageContext';
import type { StackNavigation } from '../../../../navigation/types';
import { space } from '../../../../theme';
import { useMyProfile } from '../../profile/useMyProfile';

interface Props {
  /** The exchange is made, so they see it now. */
  already: boolean;
}

/** What an exchange gives away. It stands right above Add, so that it can't be scrolled past. */
export default function TheySee({ already }: Props): ReactElement {
  const words = useStrings().exchange.preview;
  const navigation = useNavigation<StackNavigation>();
  const { shownNames } = useMyProfile();
  const say = already ? words.theySeeNow : words.theySee;
  return (
    <Touchable style={styles.line} onPress={() => navigation.navigate('WhatOthersSee')}>
      <Icon name="eye-outline" tone="accent" />
      <Text preset="small" tone="secondary" numberOfLines={3} style={styles.words}>
        {shownNames ? say(shownNames) : words.theySeeNothing}
      </Text>
      <Icon name="chevron-forward" size="small" tone="faint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
