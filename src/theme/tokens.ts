export const colors = {
  page: '#0F0F14',
  band: '#15151B',
  card: '#1B1B22',
  sheet: '#25252E',
  toast: '#32323D',
  border: '#2F2F38',
  strongBorder: '#464651',
  wash: '#171F38',
  /** Lies over any surface: controls in the header, and a pressed row. */
  glass: 'rgba(250, 248, 245, 0.06)',
  scrim: 'rgba(5, 5, 8, 0.72)',
  white: '#FFFFFF',
  black: '#000000',
} as const;

/** The colours of text and icons. */
export const tones = {
  main: '#FAF8F5',
  secondary: '#C5C3CA',
  faint: '#9796A1',
  accent: '#FF6230',
  /** The accent as small text on its own tint, where the accent itself lacks contrast. */
  ember: '#FF8F69',
  onAccent: colors.page,
  good: '#34D27B',
  warning: '#F7B13C',
  danger: '#FF6B6B',
} as const;
export type Tone = keyof typeof tones;

interface TintStyle {
  surface: { backgroundColor: string; borderColor: string };
  tone: Tone;
}

function tint(color: string, tone: Tone): TintStyle {
  return { surface: { backgroundColor: `${color}1C`, borderColor: `${color}4D` }, tone };
}

/** A faintly coloured surface, with the tone that reads well on it. */
export const tints = {
  neutral: {
    surface: { backgroundColor: colors.glass, borderColor: colors.border },
    tone: 'secondary',
  },
  accent: tint(tones.accent, 'ember'),
  good: tint(tones.good, 'good'),
  warning: tint(tones.warning, 'warning'),
  danger: tint(tones.danger, 'danger'),
} satisfies Record<string, TintStyle>;
export type Tint = keyof typeof tints;

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  huge: 32,
  giant: 48,
} as const;

export const corners = { chip: 2, small: 4, control: 6, card: 8, round: 999 } as const;

export const sizes = {
  border: 1,
  /** The least that anything tappable measures, either way. */
  target: 44,
  control: 48,
  row: 62,
  band: 30,
  chip: 28,
  icon: { small: 16, medium: 20, large: 28 },
  well: { small: 28, medium: 40, large: 64 },
  avatar: { small: 42, medium: 56, large: 84 },
} as const;

export const shadows = {
  glow: `0 2px 12px ${tones.accent}4D`,
  halo: `0 0 32px ${tones.accent}47`,
  raised: '0 8px 24px rgba(0, 0, 0, 0.5)',
} as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

const framed = {
  backgroundColor: colors.card,
  borderWidth: sizes.border,
  borderColor: colors.border,
};

export const surfaces = {
  card: { ...framed, borderRadius: corners.card },
  control: { ...framed, borderRadius: corners.control, minHeight: sizes.control },
} as const;
