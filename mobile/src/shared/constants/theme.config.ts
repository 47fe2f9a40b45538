import type {TextStyle} from 'react-native';

/** Each text color has a contrast of at least 4.5:1 on `surface`, on `page` and on its own tint. */
export const palette = {
  primary: '#2563EB',
  primaryPressed: '#1D4ED8',
  primaryTint: '#EFF6FF',
  highlight: '#DBEAFE',
  onPrimary: '#FFFFFF',
  wave: '#0EA5E9',
  success: '#047857',
  successTint: '#D1FAE5',
  successFill: '#10B981',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  warningFill: '#F59E0B',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  text: '#111827',
  textMuted: '#5F6673',
  page: '#F3F4F6',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  controlBorder: '#8B93A1',
  scrim: 'rgba(17, 24, 39, 0.5)',
  mediaBackground: '#000000',
} as const;
export type ColorName = keyof typeof palette;

/** A text color with its background. */
export const tones = {
  neutral: {color: 'textMuted', backgroundColor: palette.page},
  primary: {color: 'primary', backgroundColor: palette.primaryTint},
  success: {color: 'success', backgroundColor: palette.successTint},
  warning: {color: 'warning', backgroundColor: palette.warningTint},
  error: {color: 'error', backgroundColor: palette.errorTint},
} as const;
export type Tone = keyof typeof tones;

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radius = {
  tail: 4,
  field: 12,
  card: 16,
  bubble: 18,
  chip: 20,
  dialog: 20,
  input: 24,
  pill: 999,
} as const;

export const typography = {
  display: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  title: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  detail: {fontSize: 14, lineHeight: 20},
  caption: {fontSize: 12, lineHeight: 16},
  tag: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
} as const satisfies Record<string, TextStyle>;

export const boxShadow = {
  card: '0 1px 3px rgba(17, 24, 39, 0.08)',
  floating: '0 4px 12px rgba(17, 24, 39, 0.2)',
} as const;

export const durationMs = {short: 150, long: 300} as const;

export const MIN_TOUCH_SIZE = 44;
/** Caps the system's text scaling where a control cannot grow. */
export const COMPACT_FONT_SCALE = 1.3;
