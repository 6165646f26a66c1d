import {lightColors} from './colors';

/** Dark enough for white text over a white label in the camera picture. */
export const CAMERA_OVERLAY_COLOR = 'rgba(6, 14, 26, 0.75)';

/** The palette of controls on a scanner's header, in both colour schemes. */
export const cameraColors = {
  ...lightColors,
  surfaceMuted: 'rgba(255, 255, 255, 0.12)',
  textSecondary: lightColors.onHeader,
};
