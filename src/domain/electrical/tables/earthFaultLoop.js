/** Maximum Zs in ohms at 0.4 s and 230 V, by curve and rating: Table 41.3. */
// prettier-ignore
export const MAX_ZS_OHMS = {
  B: {
    3: 14.57, 6: 7.28, 10: 4.37, 16: 2.73, 20: 2.19, 25: 1.75, 32: 1.37,
    40: 1.09, 50: 0.87, 63: 0.69, 80: 0.55, 100: 0.44, 125: 0.35,
  },
  C: {
    6: 3.64, 10: 2.19, 16: 1.37, 20: 1.09, 25: 0.87, 32: 0.68, 40: 0.55,
    50: 0.44, 63: 0.35, 80: 0.27, 100: 0.22, 125: 0.17,
  },
  D: {
    6: 1.82, 10: 1.09, 16: 0.68, 20: 0.55, 25: 0.44, 32: 0.34, 40: 0.27,
    50: 0.22, 63: 0.17, 80: 0.14, 100: 0.11, 125: 0.09,
  },
};

/** Copper resistance in milliohms per metre at 20 °C, by size in mm². */
// prettier-ignore
export const RESISTANCES_MOHM_PER_M = {
  rigid: {
    1: 18.1, 1.5: 12.1, 2.5: 7.41, 4: 4.61, 6: 3.08, 10: 1.83, 16: 1.15,
    25: 0.727, 35: 0.524, 50: 0.387, 70: 0.268, 95: 0.193, 120: 0.153,
    150: 0.124, 185: 0.0991, 240: 0.0754, 300: 0.0601, 400: 0.047,
  },
  flexible: {
    0.5: 39, 0.75: 26, 1: 19.5, 1.25: 15.6, 1.5: 13.3, 2.5: 7.98, 4: 4.95,
  },
};

/** Protective conductor size of twin and earth, by line size, both in mm². */
// prettier-ignore
export const TWIN_AND_EARTH_CPC_SIZES_MM2 = {
  1: 1, 1.5: 1, 2.5: 1.5, 4: 1.5, 6: 2.5, 10: 4, 16: 6,
};
