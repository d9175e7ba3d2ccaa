const lightColors = {
  background: '#FAF8FF',
  surface: '#FFFFFF',
  fill: '#EEF0FF',
  divider: '#E2E7FF',
  outline: '#858AA3',
  scrim: '#0B0F1A',
  text: '#131B2E',
  textSecondary: '#565C72',
  inverseSurface: '#131B2E',
  onInverseSurface: '#EEF0FF',
  onInverseSurfaceSecondary: '#C3C9E0',
  selectedSegment: '#FFFFFF',
  primary: '#AB2D19',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFE9E4',
  secondary: '#006A61',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#D9F4EF',
  info: '#2446B8',
  infoContainer: '#E2E9FF',
  progress: '#6B32B0',
  progressContainer: '#F0E6FF',
  warning: '#7F4C00',
  warningContainer: '#FDEFD5',
  error: '#BA1A1A',
  errorContainer: '#FDECEA',
  neutral: '#565C72',
  neutralContainer: '#EEF0FF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0E1320',
  surface: '#1A2133',
  fill: '#262E45',
  divider: '#2C3550',
  outline: '#78819E',
  scrim: '#000000',
  text: '#EEF0FF',
  textSecondary: '#A9B0C8',
  inverseSurface: '#2C3550',
  onInverseSurface: '#EEF0FF',
  onInverseSurfaceSecondary: '#C3C9E0',
  selectedSegment: '#3D4868',
  primary: '#FFB4A5',
  onPrimary: '#3F0300',
  primaryContainer: '#4A1F18',
  secondary: '#6BD8CB',
  onSecondary: '#00201D',
  secondaryContainer: '#103A38',
  info: '#B3C5FF',
  infoContainer: '#22305E',
  progress: '#D9BDFF',
  progressContainer: '#3A2A5C',
  warning: '#FFCB7D',
  warningContainer: '#43310F',
  error: '#FFB4AB',
  errorContainer: '#4D1B1B',
  neutral: '#A9B0C8',
  neutralContainer: '#262E45',
};

export const palettes = { light: lightColors, dark: darkColors };

export type ColorScheme = keyof typeof palettes;

/** A foreground colour that has a matching `<tone>Container` background. */
export type Tone = 'primary' | 'secondary' | 'info' | 'progress' | 'warning' | 'error' | 'neutral';
