// Every colour and size in the app. LOOK.md says what each is for.

import { StyleSheet } from 'react-native';

export const spacing = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };

export const radius = { s: 8, m: 12, l: 16, xl: 22, round: 999 };

export const size = {
  iconSmall: 16,
  icon: 22,
  iconLarge: 32,
  outline: 2,
  target: 44,
  control: 52,
  mainControl: 60,
  emblem: 72,
  smallMap: 200,
  batteryArc: 116,
  batteryArcStroke: 9,
};

export const opacity = { pressed: 0.6 };

export const typography = StyleSheet.create({
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  note: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
});

/** For what floats above a map. Nothing else casts a shadow. */
export const floating = { boxShadow: '0 2px 12px rgba(0, 0, 0, 0.18)' };

const fixed = {
  brand: '#5433E0',
  white: '#FFFFFF',
  onHero: '#FFFFFF',
  onHeroMuted: '#B9B9C4',
  onHeroSoft: 'rgba(255, 255, 255, 0.12)',
  onHeroAccent: '#B3A3FF',
  onHeroSuccess: '#5BD983',
  onHeroWarning: '#FFC24D',
  onHeroDanger: '#FF8A80',
};

export const lightColors = {
  ...fixed,
  ground: '#F6F6F8',
  card: '#FFFFFF',
  fill: '#E9E9EE',
  hairline: '#D9D9E0',
  outline: '#8A8A96',
  text: '#111114',
  muted: '#5F5F6A',
  accent: '#5433E0',
  accentSoft: '#EAE6FC',
  accentWash: 'rgba(84, 51, 224, 0.14)',
  onAccent: '#FFFFFF',
  success: '#136C34',
  successSoft: '#DFF3E5',
  warning: '#825100',
  warningSoft: '#FCEFD2',
  danger: '#B91F1A',
  dangerSoft: '#FCE5E3',
  heroFrom: '#050506',
  heroTo: '#2B2B31',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** Each has a `…Soft` ground that it reads well on. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger';

export const darkColors: Colors = {
  ...fixed,
  ground: '#0E0E11',
  card: '#1C1C20',
  fill: '#2C2C32',
  hairline: '#38383F',
  outline: '#72727E',
  text: '#F5F5F7',
  muted: '#A6A6B1',
  accent: '#B3A3FF',
  accentSoft: '#2A2447',
  accentWash: 'rgba(179, 163, 255, 0.18)',
  onAccent: '#170B4D',
  success: '#5BD983',
  successSoft: '#14301D',
  warning: '#FFC24D',
  warningSoft: '#35290F',
  danger: '#FF8A80',
  dangerSoft: '#3D1A18',
  heroFrom: '#1A1A1F',
  heroTo: '#34343C',
};
