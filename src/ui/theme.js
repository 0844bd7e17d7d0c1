export const colors = {
  background: '#101014',
  bar: '#0D0F14',
  card: '#1A1C22',
  raised: '#2A2E39',
  selected: '#0E1B2E',
  border: '#23262F',
  track: '#3A4050',
  scrim: '#0D0F14CC',
  text: '#FFFFFF',
  secondaryText: '#A8A8B3',
  primary: '#2563EB',
  accent: '#60A5FA',
  destructive: '#DC2626',
  rating: '#F1C40F',
  marker: '#FFC107',
  markerText: '#111111',
};

export const tones = {
  info: { text: '#60A5FA', background: '#0B2640' },
  success: { text: '#34D399', background: '#0F2D1B' },
  warning: { text: '#FBBF24', background: '#33260B' },
  danger: { text: '#FB8A8A', background: '#38171A' },
  neutral: { text: '#B4B4BF', background: '#262932' },
};

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 46, lineHeight: 54, letterSpacing: -1.5 },
  title: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  headline: { fontFamily: fonts.extrabold, fontSize: 23, lineHeight: 28, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  label: { fontFamily: fonts.semibold, fontSize: 15.5, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  smallLabel: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  attribution: { fontFamily: fonts.regular, fontSize: 10, lineHeight: 14 },
};

export const radii = { badge: 8, control: 12, card: 16, sheet: 22 };

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
