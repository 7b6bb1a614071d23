import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F3F3F6',
  surface: '#FFFFFF',
  /** Inputs, tracks and secondary buttons. It shows on both the background and a surface. */
  field: '#E8E8EE',
  raised: '#FFFFFF',
  separator: '#DEDEE4',
  text: '#15151A',
  textMuted: '#5D5E69',
  accent: '#1B1B22',
  onAccent: '#FFFFFF',
  positive: '#14733A',
  positiveTint: '#E1F4E7',
  negative: '#BC2A26',
  negativeTint: '#FCE9E8',
  warning: '#855600',
  warningTint: '#FCF1D6',
  sleep: '#5550E0',
  strain: '#E35D0B',
  recoveryLow: '#D93A35',
  recoveryTypical: '#0A8FA3',
  recoveryHigh: '#1C9A4B',
  body: '#1F6FE0',
  stageAwake: '#E0654A',
  stageRem: '#2495D6',
  stageDeep: '#2E2A8F',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

const DARK_COLORS: Colors = {
  background: '#0B0B0E',
  surface: '#1A1A1F',
  field: '#2A2A31',
  raised: '#4A4A54',
  separator: '#303038',
  text: '#F4F4F7',
  textMuted: '#A2A3AE',
  accent: '#F4F4F7',
  onAccent: '#15151A',
  positive: '#52D182',
  positiveTint: '#15301F',
  negative: '#FF807A',
  negativeTint: '#3A1B1B',
  warning: '#F2C14E',
  warningTint: '#332A12',
  sleep: '#8A86FF',
  strain: '#FF8A3D',
  recoveryLow: '#FF6961',
  recoveryTypical: '#3CC6DB',
  recoveryHigh: '#43D17A',
  body: '#5CA2FF',
  stageAwake: '#FF8E73',
  stageRem: '#6CCBFF',
  stageDeep: '#615BE0',
};

export const PALETTES: Record<'light' | 'dark', Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const SPACE = { none: 0, hair: 2, tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };
export type Space = keyof typeof SPACE;

export const RADIUS = { small: 6, field: 12, card: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const TYPE = {
  display: { fontSize: 44, fontWeight: '700', letterSpacing: -1, fontVariant: ['tabular-nums'] },
  title: { fontSize: 28, fontWeight: '700', letterSpacing: -0.4 },
  figure: { fontSize: 20, fontWeight: '700', letterSpacing: -0.3, fontVariant: ['tabular-nums'] },
  heading: { fontSize: 19, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 16, fontWeight: '600', fontVariant: ['tabular-nums'] },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  axis: { fontSize: 11, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;
export type TypeRole = keyof typeof TYPE;
