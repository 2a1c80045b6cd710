import type { TextStyle } from 'react-native';
import { fontFor } from './fonts';

export type GradientStops = readonly [string, string, ...string[]];

export const colors = {
  ground: '#1A1A2E',
  groundDeep: '#0F172A',
  /** An opaque card, for what floats above others. */
  raised: '#262447',
  edge: '#374151',
  white: '#FFFFFF',
  body: '#E5E7EB',
  muted: '#A9B0BC',
  violet: '#B49DFB',
  violetStrong: '#7C3AED',
  pink: '#F472B6',
  success: '#34D399',
  warning: '#F59E0B',
  danger: '#FB8A8A',
  info: '#7DB5FB',
  border: 'rgba(139, 92, 246, 0.3)',
  borderStrong: 'rgba(167, 139, 250, 0.65)',
  selected: 'rgba(139, 92, 246, 0.3)',
  ownBubble: 'rgba(139, 92, 246, 0.2)',
  field: 'rgba(255, 255, 255, 0.1)',
  track: 'rgba(255, 255, 255, 0.05)',
  hairline: 'rgba(255, 255, 255, 0.1)',
  onHeader: 'rgba(15, 23, 42, 0.25)',
  glow: 'rgba(139, 92, 246, 0.9)',
  scrim: 'rgba(3, 7, 18, 0.72)',
  clear: 'transparent',
} as const;

export type Tone = 'violet' | 'pink' | 'success' | 'warning' | 'danger' | 'info' | 'muted';
export type TextColor = Tone | 'white' | 'body';

const tint = (rgb: string): { fill: string; border: string } => ({
  fill: `rgba(${rgb}, 0.1)`,
  border: `rgba(${rgb}, 0.3)`,
});

export const tints: Record<Tone, { fill: string; border: string }> = {
  violet: tint('139, 92, 246'),
  pink: tint('236, 72, 153'),
  success: tint('16, 185, 129'),
  warning: tint('245, 158, 11'),
  danger: tint('248, 113, 113'),
  info: tint('96, 165, 250'),
  muted: tint('156, 163, 175'),
};

export const gradients = {
  screen: ['#1A1A2E', '#16213E', '#0F172A'],
  header: ['#7C3AED', '#DB2777', '#C2410C'],
  card: [tints.violet.fill, 'rgba(168, 85, 247, 0.1)'],
  cardWarm: [tints.violet.fill, tints.pink.fill],
  button: ['#7C3AED', '#9333EA'],
  emphasis: ['#7C3AED', '#DB2777'],
} as const satisfies Record<string, GradientStops>;

export const avatarColors = ['#7C3AED', '#BE185D', '#C2410C', '#047857', '#1D4ED8', '#0E7490'] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export type Space = keyof typeof space;

export const radius = { control: 12, card: 16, header: 20, round: 999 } as const;

export const sizes = { target: 44, wideFrom: 900, page: 1180, column: 720, aside: 340, sheet: 560 } as const;

export const typography = {
  display: { ...fontFor(900), fontSize: 28, lineHeight: 34 },
  figure: { ...fontFor(900), fontSize: 24, lineHeight: 30, fontVariant: ['tabular-nums'] },
  section: { ...fontFor(800), fontSize: 22, lineHeight: 28 },
  heading: { ...fontFor(800), fontSize: 20, lineHeight: 26 },
  title: { ...fontFor(700), fontSize: 18, lineHeight: 24 },
  row: { ...fontFor(700), fontSize: 16, lineHeight: 22 },
  large: { ...fontFor(500), fontSize: 16, lineHeight: 22 },
  body: { ...fontFor(500), fontSize: 14, lineHeight: 20 },
  label: { ...fontFor(700), fontSize: 14, lineHeight: 20 },
  meta: { ...fontFor(500), fontSize: 12, lineHeight: 16 },
  tag: { ...fontFor(700), fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
