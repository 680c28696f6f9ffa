import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useLanguage } from '../../../context/LanguageContext';
import { maxTextScales, presets, tones, type Preset, type Tone } from '../../../theme';

interface Props extends TextProps {
  preset?: Preset;
  tone?: Tone;
  centered?: boolean;
}

export default function Text({
  preset = 'body',
  tone = 'main',
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const language = useLanguage();
  return (
    <NativeText
      maxFontSizeMultiplier={maxTextScales[preset]}
      style={[
        presets[language][preset],
        styles.text,
        { color: tones[tone] },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
