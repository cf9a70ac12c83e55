import type { CategoryColour } from '@/core/common/category-style';

export const LIGHT_COLORS = {
  background: '#F6F5F0',
  surface: '#FFFFFF',
  surfaceMuted: '#E9E7DE',
  surfaceRaised: '#FFFFFF',
  divider: '#EEECE4',
  border: '#E0DED4',
  borderStrong: '#CFCCC0',
  text: '#17211B',
  textSecondary: '#535E56',
  primary: '#0F4D35',
  onPrimary: '#FFFFFF',
  primarySurface: '#DFF0E0',
  link: '#116B3E',
  header: '#0F4D35',
  headerTile: '#1D5E45',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#CFE3D6',
  onHeaderWarning: '#FFD9A0',
  accent: '#CDEB8B',
  onAccent: '#0F4D35',
  income: '#116B3E',
  danger: '#B3261E',
  dangerSurface: '#FBE4E1',
  warning: '#6B4100',
  warningSurface: '#FCEBC8',
  toast: '#17211B',
  onToast: '#FFFFFF',
  chartIncome: '#1B6338',
  chartExpense: '#D9A441',
  switchTrack: '#7D877F',
  scrim: '#0A100C99',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#101612',
  surface: '#1A221D',
  surfaceMuted: '#26302A',
  surfaceRaised: '#3A483F',
  divider: '#26302A',
  border: '#2C372F',
  borderStrong: '#445147',
  text: '#EEF2EC',
  textSecondary: '#A9B5AC',
  primary: '#CDEB8B',
  onPrimary: '#0F2A1D',
  primarySurface: '#24402C',
  link: '#CDEB8B',
  income: '#7FD6A0',
  danger: '#FFB4AB',
  dangerSurface: '#45201C',
  warning: '#F5CF85',
  warningSurface: '#3D2E10',
  toast: '#3A483F',
  chartIncome: '#7FD6A0',
  chartExpense: '#E3B45B',
  scrim: '#000000B3',
};

export type TintName = CategoryColour;
export type Tint = { foreground: string; background: string };

export const LIGHT_TINTS: Record<TintName, Tint> = {
  green: { foreground: '#1B6338', background: '#DFF0E0' },
  amber: { foreground: '#7A4B00', background: '#FCEBC8' },
  blue: { foreground: '#1B5288', background: '#DDEBF8' },
  clay: { foreground: '#94401A', background: '#FAE2D5' },
  violet: { foreground: '#5A3D99', background: '#EAE3F7' },
  teal: { foreground: '#0D615D', background: '#D6F0EE' },
  rose: { foreground: '#97294C', background: '#FADFE6' },
  slate: { foreground: '#434D46', background: '#E7E9E4' },
};

export const DARK_TINTS: Record<TintName, Tint> = {
  green: { foreground: '#8FDBA8', background: '#1D3B28' },
  amber: { foreground: '#F5CF85', background: '#3D2E10' },
  blue: { foreground: '#9CC8F5', background: '#1A3249' },
  clay: { foreground: '#F7B394', background: '#46281A' },
  violet: { foreground: '#C9B5F5', background: '#322850' },
  teal: { foreground: '#86DAD3', background: '#143B39' },
  rose: { foreground: '#F7A8BF', background: '#4A212E' },
  slate: { foreground: '#C5CEC7', background: '#303A33' },
};
