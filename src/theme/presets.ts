import type { TextStyle } from 'react-native';
import type { Language } from '../../domain/language';

// Inter holds no kana or kanji, and the system's stand-in takes its weight from `fontWeight`. From
// 700 up, Android looks for a bold file of the family and drops Inter, so bold asks for 600.
const regular: TextStyle = { fontFamily: 'Inter_400Regular' };
const semibold: TextStyle = { fontFamily: 'Inter_600SemiBold', fontWeight: '600' };
const bold: TextStyle = { fontFamily: 'Inter_700Bold', fontWeight: '600' };
const capitals: TextStyle = { ...bold, textTransform: 'uppercase', letterSpacing: 0.6 };
const condensed: TextStyle = { fontFamily: 'BebasNeue_400Regular', letterSpacing: 0.8 };
const systemBold: TextStyle = { fontWeight: '700' };

/** Digits alone, which are condensed in both languages. A `figure` may hold words too. */
const numeral: TextStyle = { ...condensed, fontSize: 28, lineHeight: 34 };

/** Safe for what the user typed: as written, with a line height of 1.4 or more. */
const plain = {
  initial: { ...bold, fontSize: 32, lineHeight: 45 },
  name: { ...bold, fontSize: 22, lineHeight: 31 },
  lead: { ...semibold, fontSize: 17, lineHeight: 25 },
  strong: { ...semibold, fontSize: 15, lineHeight: 22 },
  body: { ...regular, fontSize: 15, lineHeight: 22 },
  smallStrong: { ...semibold, fontSize: 13, lineHeight: 19 },
  small: { ...regular, fontSize: 13, lineHeight: 19 },
  caption: { ...regular, fontSize: 12, lineHeight: 17 },
  badge: { ...semibold, fontSize: 11, lineHeight: 16 },
  code: { ...bold, fontSize: 28, lineHeight: 40, letterSpacing: 3 },
} satisfies Record<string, TextStyle>;

/** Only for the app's own words and figures. */
const english = {
  display: { ...condensed, fontSize: 48, lineHeight: 56 },
  title: { ...condensed, fontSize: 30, lineHeight: 36 },
  figure: numeral,
  numeral,
  label: { ...condensed, fontSize: 15, lineHeight: 19, letterSpacing: 1.3 },
  heading: { ...capitals, fontSize: 14, lineHeight: 20 },
  tab: { ...capitals, fontSize: 10, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

const japanese: Record<keyof typeof english, TextStyle> = {
  display: { ...systemBold, fontSize: 38, lineHeight: 56, letterSpacing: 2 },
  title: { ...systemBold, fontSize: 23, lineHeight: 36 },
  figure: { ...systemBold, fontSize: 17, lineHeight: 34 },
  numeral,
  label: { ...systemBold, fontSize: 12, lineHeight: 19, letterSpacing: 0.4 },
  heading: { ...systemBold, fontSize: 15, lineHeight: 22 },
  tab: { ...systemBold, fontSize: 10, lineHeight: 14 },
};

export type Preset = keyof typeof plain | keyof typeof english;

export const presets: Record<Language, Record<Preset, TextStyle>> = {
  en: { ...plain, ...english },
  ja: { ...plain, ...japanese },
};

/** Text that is large already, or boxed in, grows less with the phone's text size. */
export const maxTextScales: Partial<Record<Preset, number>> = {
  code: 1.1,
  display: 1.2,
  tab: 1.2,
  badge: 1.3,
  title: 1.4,
  figure: 1.4,
  numeral: 1.4,
  name: 1.5,
};

/** No line height: on iOS one pushes a single line of input off centre. */
export const inputText: TextStyle = { ...regular, fontSize: 16 };
