export const LIGHT_COLORS = {
  background: '#F4F6F8',
  tabBar: '#FFFFFF',
  card: '#FFFFFF',
  fill: '#E9ECF0',
  selectedSegment: '#FFFFFF',
  divider: '#E1E5EA',
  backdrop: '#0E111666',
  textPrimary: '#14181F',
  textSecondary: '#4E5663',
  textCaption: '#5F6875',
  primary: '#0B7A55',
  textOnPrimary: '#FFFFFF',
  /** Text on `destructive` and on the Color Field gradients. */
  textOnColor: '#FFFFFF',
  inRangeMark: '#12A368',
  inRangeText: '#0B7A55',
  inRangeBackground: '#DFF4EA',
  tooHighMark: '#E8562A',
  tooHighText: '#B93A12',
  tooLowMark: '#2F74E0',
  tooLowText: '#1F5CBD',
  destructive: '#C62828',
  errorText: '#B91C1C',
  errorBackground: '#FCE8E8',
  warningText: '#92400E',
  warningBackground: '#FDF1DC',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0E1116',
  tabBar: '#161A21',
  card: '#1B2028',
  fill: '#272D37',
  selectedSegment: '#3A424F',
  divider: '#2A303A',
  backdrop: '#000000A6',
  textPrimary: '#EFF1F4',
  textSecondary: '#A9B0BC',
  textCaption: '#8F98A6',
  primary: '#3DDC97',
  textOnPrimary: '#06251A',
  textOnColor: '#FFFFFF',
  inRangeMark: '#2FCB86',
  inRangeText: '#4FE0A2',
  inRangeBackground: '#12332A',
  tooHighMark: '#FF7448',
  tooHighText: '#FF9470',
  tooLowMark: '#4C90FF',
  tooLowText: '#85B4FF',
  destructive: '#C62828',
  errorText: '#F87171',
  errorBackground: '#3A1719',
  warningText: '#FBBF24',
  warningBackground: '#3A2A0E',
};

/** Z1 to Z5, in both color schemes. */
export const ZONE_COLORS = ['#8A96A8', '#3B8BEB', '#1FB57A', '#F2A118', '#E5484D'];

export const STEP_KIND_COLORS = {
  warmUp: ZONE_COLORS[0],
  work: ZONE_COLORS[3],
  recovery: ZONE_COLORS[1],
  coolDown: ZONE_COLORS[0],
};

/** Top and bottom colors of the watch's Color Field, in both color schemes. */
export const COLOR_FIELD_GRADIENTS = {
  inRange: ['#0C8058', '#064D37'],
  tooLow: ['#1F5CD6', '#0B2A73'],
  tooHigh: ['#CF3F17', '#7E1410'],
  neutral: ['#363C46', '#181B21'],
} as const;

/** The background of the watch's other displays, in both color schemes. */
export const WATCH_SCREEN_COLOR = '#000000';
