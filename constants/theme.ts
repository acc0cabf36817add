export interface Colors {
  page: string;
  card: string;
  inset: string;
  border: string;
  outline: string;
  text: string;
  secondary: string;
  action: string;
  onAction: string;
  success: string;
  warning: string;
  danger: string;
  info: string;
}

export type Tone = 'neutral' | 'success' | 'warning' | 'danger' | 'info';

export const LIGHT_COLORS: Colors = {
  page: '#F4F4F2',
  card: '#FFFFFF',
  inset: '#E9E8E4',
  border: '#DCDBD6',
  outline: '#7D7B73',
  text: '#1A1A18',
  secondary: '#4F4D47',
  action: '#1A1A18',
  onAction: '#F4F4F2',
  success: '#0B6B3E',
  warning: '#8A4B00',
  danger: '#B42318',
  info: '#1D4ED8',
};

export const DARK_COLORS: Colors = {
  page: '#0A0A0A',
  card: '#141414',
  inset: '#1F1F1E',
  border: '#2A2A2A',
  outline: '#77756F',
  text: '#FFFFFF',
  secondary: '#BDBBB5',
  action: '#F8F7F4',
  onAction: '#0A0A0A',
  success: '#46DC93',
  warning: '#FBBF24',
  danger: '#FF8A80',
  info: '#8AB4FF',
};

/** Inside the hero card, in both themes. */
export const HERO_COLORS: Colors = {
  ...DARK_COLORS,
  page: '#12261F',
  card: '#12261F',
  inset: '#2D3E38',
  border: '#34453F',
  outline: '#87938E',
  text: '#F2F0EB',
  secondary: '#C2C7C0',
  action: '#46DC93',
};

export const COUNT_BADGE_COLORS = { background: '#F59E0B', text: '#1A1A18' };
export const BRAND_COLOR = '#1FA968';
export const TINT_OPACITY = 0.12;

export function getToneColor(colors: Colors, tone: Tone): string {
  return tone === 'neutral' ? colors.secondary : colors[tone];
}

/** Returns the translucent background of a badge or notice. */
export function getTint(color: string): string {
  return color + Math.round(TINT_OPACITY * 255).toString(16);
}

export const FONTS = {
  display: 'BebasNeue_400Regular',
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
  mono: 'DMMono_500Medium',
} as const;

export const TEXT_STYLES = {
  hero: { fontFamily: FONTS.display, fontSize: 56, lineHeight: 56 },
  title: { fontFamily: FONTS.display, fontSize: 34, lineHeight: 38 },
  amount: { fontFamily: FONTS.display, fontSize: 24, lineHeight: 28 },
  /** Times and amounts on client screens, which avoid condensed capitals. */
  figure: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 42 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  rowTitle: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  supporting: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  badge: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  tab: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 16 },
  section: {
    fontFamily: FONTS.mono,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

/** Replaces the size of `title` and `figure` when text is large, so they grow to 52 and not 68. */
export const LARGE_TEXT_DISPLAY_SIZE = { fontSize: 26, lineHeight: 30 } as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;
export const RADII = { badge: 8, input: 14, card: 18, hero: 24, sheet: 28, round: 999 } as const;
export const SIZES = { target: 48, button: 56, tabBar: 68, content: 560 } as const;

/** Critically damped, so nothing bounces. */
export const SPRINGS = {
  press: { duration: 120, dampingRatio: 1 },
  selection: { duration: 240, dampingRatio: 1 },
  sheet: { duration: 300, dampingRatio: 1 },
} as const;
