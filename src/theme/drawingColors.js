/** Cable materials in drawings, which are the same in both colour schemes. */
export const drawingColors = {
  copper: '#E39A5B',
  brown: '#8B5A2B',
  blue: '#2F6FCB',
  green: '#3E9E52',
  yellow: '#F2D13D',
  sheath: '#9AA5B1',
};
