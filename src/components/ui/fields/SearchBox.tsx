import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../context/LanguageContext';
import { colors, sizes } from '../../../theme';
import IconButton from '../controls/IconButton';
import { useLargeText } from '../layout/useLargeText';
import Frame from './Frame';
import TextEntry, { type TextEntryProps } from './TextEntry';

interface Props extends Pick<
  TextEntryProps,
  'value' | 'onChangeText' | 'placeholder' | 'autoFocus' | 'ref'
> {
  label: string;
}

export default function SearchBox({ label, placeholder = label, ...entry }: Props): ReactElement {
  const { actions, controls } = useStrings();
  const isLargeText = useLargeText();
  const [focused, setFocused] = useState(false);
  return (
    <Frame icon="search-outline" focused={focused} style={styles.box}>
      <TextEntry
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? actions.search : placeholder}
        autoCapitalize="none"
        enterKeyHint="search"
        onFocusChange={setFocused}
        {...entry}
      />
      {entry.value !== '' && (
        <IconButton
          variant="bare"
          icon="close-circle"
          label={controls.clearSearch}
          onPress={() => entry.onChangeText('')}
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.target, backgroundColor: colors.glass },
});
