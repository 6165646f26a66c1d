const sharedColors = {
  accent: '#F5A04A',
  onAccent: '#10304F',
  inputBorder: '#8696A9',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C9D8E8',
  headerOutline: 'rgba(255, 255, 255, 0.35)',
  headerTrack: 'rgba(255, 255, 255, 0.2)',
  // Product images need a light background in both schemes.
  imageBackground: '#EDF1F6',
  onImageBackground: '#55667A',
  scrim: 'rgba(6, 14, 26, 0.6)',
};

export const lightColors = {
  ...sharedColors,
  background: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF1F6',
  surfaceRaised: '#FFFFFF',
  text: '#10304F',
  textSecondary: '#55667A',
  border: '#DFE5EC',
  header: '#10375C',
  primary: '#10375C',
  onPrimary: '#FFFFFF',
  toast: '#0C1624',
  success: '#14713D',
  successFill: '#DFF5E7',
  error: '#B9221B',
  errorFill: '#FDE7E5',
  warning: '#8A4B00',
  warningFill: '#FFF0D9',
  info: '#1B5AA6',
  infoFill: '#E2EEFC',
};

export const darkColors = {
  ...sharedColors,
  background: '#0C1624',
  surface: '#162437',
  surfaceMuted: '#213249',
  surfaceRaised: '#3A5272',
  text: '#F2F6FB',
  textSecondary: '#A7B6C9',
  border: '#2A3C54',
  header: '#132C49',
  primary: '#9CC7F5',
  onPrimary: '#0C1624',
  toast: '#2A3C54',
  success: '#6FDB9B',
  successFill: '#12372A',
  error: '#FF9A92',
  errorFill: '#43201F',
  warning: '#FFC47A',
  warningFill: '#3E2D14',
  info: '#9CC7F5',
  infoFill: '#183455',
};

/**
 * Returns the background colour of a status tone.
 * @param {'neutral' | 'success' | 'error' | 'warning' | 'info'} tone
 */
export const getToneFill = (colors, tone) =>
  tone === 'neutral' ? colors.surfaceMuted : colors[`${tone}Fill`];
