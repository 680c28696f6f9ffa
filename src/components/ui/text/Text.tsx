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
        presetStyles[language][preset],
        styles.text,
        toneStyles[tone],
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const presetStyles = { en: StyleSheet.create(presets.en), ja: StyleSheet.create(presets.ja) };

const toneStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([tone, color]) => [tone, { color }])),
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
