import {Platform, type TextStyle, type ViewStyle} from 'react-native';

export const colors = {
  gradientStart: '#FFFFFF',
  gradientEnd: '#B1F0F7',
  primary: '#133E87',
  accent: '#F0A500',
  danger: '#B22222',
  success: '#00662B',
  card: '#FFFFFF',
  row: '#EAF8FF',
  notice: '#FFF4D6',
  track: '#B8E0E7',
  tabBar: '#A1C6D0',
  disabled: '#E2E6E9',
  inputBorder: '#5A808A',
  targetBand: '#D9E8DF',
  text: '#000000',
  textBody: '#333333',
  textSecondary: '#555555',
  textInverse: '#FFFFFF',
};

/** Pairs of a fill and the content color that contrasts with it. */
export const tones = {
  primary: {fill: colors.primary, content: colors.textInverse},
  accent: {fill: colors.accent, content: colors.text},
  danger: {fill: colors.danger, content: colors.textInverse},
  plain: {fill: colors.card, content: colors.primary},
  plainDanger: {fill: colors.card, content: colors.danger},
  tinted: {fill: colors.row, content: colors.primary},
  disabled: {fill: colors.disabled, content: colors.textSecondary},
  inRange: {fill: colors.success, content: colors.textInverse},
  slow: {fill: '#FFC233', content: colors.text},
  fast: {fill: '#76AAFF', content: colors.text},
  noPace: {fill: colors.disabled, content: colors.text},
};
export type Tone = keyof typeof tones;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32};

export const radii = {control: 8, card: 10, input: 15, round: 999};

export const sizes = {
  touchTarget: 48,
  roundButton: 60,
  runButton: 72,
  tabBarHeight: 68,
  tabBarMargin: 10,
  outline: 2,
};

export const fontSizes = {
  xs: 12,
  sm: 14,
  md: 16,
  lg: 18,
  xl: 20,
  xxl: 24,
  stat: 28,
  display: 40,
  livePace: 72,
};

/** The limit on system text scaling where a layout cannot scroll or wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const textStyles = {
  display: {
    fontSize: fontSizes.display,
    fontWeight: 'bold',
    color: colors.text,
  },
  stat: {fontSize: fontSizes.stat, fontWeight: 'bold', color: colors.text},
  title: {fontSize: fontSizes.xxl, fontWeight: 'bold', color: colors.text},
  heading: {fontSize: fontSizes.xl, fontWeight: 'bold', color: colors.text},
  cardTitle: {fontSize: fontSizes.lg, fontWeight: 'bold', color: colors.text},
  strong: {fontSize: fontSizes.md, fontWeight: 'bold', color: colors.text},
  body: {fontSize: fontSizes.md, color: colors.textBody},
  caption: {fontSize: fontSizes.sm, color: colors.textSecondary},
  footnote: {fontSize: fontSizes.xs, color: colors.textSecondary},
} satisfies Record<string, TextStyle>;

export const sharedStyles = {
  // Android draws `boxShadow` from API level 28.
  shadow:
    Platform.OS === 'android' && Platform.Version < 28
      ? {elevation: 2}
      : {boxShadow: '0 2px 4px rgba(0, 0, 0, 0.16)'},
  pressed: {opacity: 0.7},
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  /** Children of equal height, side by side. */
  columns: {flexDirection: 'row', gap: spacing.md},
  centered: {alignItems: 'center', justifyContent: 'center'},
  input: {
    minHeight: sizes.touchTarget,
    backgroundColor: colors.card,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    borderWidth: 1,
  },
} satisfies Record<string, ViewStyle>;
