import { useColorScheme } from 'react-native';
import { usePreferences } from '@/stores/preferences';

export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'insurance' | 'rental' | 'muted';

const fixedColors = {
  primary: '#2563EB',
  primaryDark: '#1D4ED8',
  onPrimary: '#FFFFFF',
  destructive: '#B91C1C',
  progress: '#10B981',
  header: '#0B1E3D',
  onHeader: '#FFFFFF',
  headerMuted: '#B6C3D6',
  headerDisc: 'rgba(59, 130, 246, 0.14)',
  headerFill: 'rgba(255, 255, 255, 0.11)',
  headerBorder: 'rgba(255, 255, 255, 0.2)',
  shadow: 'rgba(11, 30, 61, 0.14)',
  logoTeal: '#14B8A6',
  logoAmber: '#F59E0B',
};

const lightColors = {
  ...fixedColors,
  backdrop: 'rgba(11, 22, 43, 0.55)',
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  accentBorder: '#BFDBFE',
  inset: '#F8FAFC',
  track: '#EEF2F7',
  text: '#0F172A',
  muted: '#5B6B82',
  info: '#1D4ED8',
  success: '#047857',
  warning: '#B45309',
  danger: '#B91C1C',
  insurance: '#6D28D9',
  rental: '#0F766E',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  /** The background behind text or an icon in the colour of the same name. */
  tints: Record<Tone, string>;
}

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: lightColors,
  tints: {
    info: '#EFF6FF',
    success: '#ECFDF5',
    warning: '#FFFBEB',
    danger: '#FEF2F2',
    insurance: '#F5F3FF',
    rental: '#F0FDFA',
    muted: '#F1F5F9',
  },
};

export const darkTheme: Theme = {
  colorScheme: 'dark',
  colors: {
    ...fixedColors,
    backdrop: 'rgba(0, 0, 0, 0.65)',
    page: '#121212',
    card: '#181818',
    border: '#2E2E2E',
    accentBorder: '#27406B',
    inset: '#212121',
    track: '#2A2A2A',
    text: '#FFFFFF',
    muted: '#A0A0A0',
    info: '#60A5FA',
    success: '#34D399',
    warning: '#FBBF24',
    danger: '#F87171',
    insurance: '#A78BFA',
    rental: '#2DD4BF',
  },
  tints: {
    info: '#1A2740',
    success: '#152E26',
    warning: '#352B16',
    danger: '#371F1F',
    insurance: '#282138',
    rental: '#14302D',
    muted: '#262626',
  },
};

export const CHART_COLORS = ['#6366F1', '#8B5CF6', '#F59E0B', '#F97316', '#10B981'] as const;
export const RADII = { badge: 7, chip: 10, input: 12, button: 14, card: 16, sheet: 24 } as const;
export const PAGE_GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 1.6;

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const preference = usePreferences((preferences) => preferences.theme);
  return (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme;
}
