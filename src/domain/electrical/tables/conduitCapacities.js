/** Heavy-gauge conduit: [outside diameter in mm, bore in mm, area in mm²]. */
// prettier-ignore
export const CONDUIT_SIZES = {
  pvc: [
    [16, 12.2,  116.9],
    [20, 15.8,  196.1],
    [25, 20.4,  326.9],
    [32,   26,  530.9],
    [40,   32,  804.2],
    [50,   40, 1256.6],
  ],
  steel: [
    [16, 13.2,  136.8],
    [20, 16.8,  221.7],
    [25, 21.8,  373.3],
    [32, 28.8,  651.4],
    [40, 36.8, 1063.6],
    [50, 46.8, 1720.2],
  ],
};

/**
 * [size in mm², overall diameter in mm, factor for a short straight run, factor
 * for any other run]: On-Site Guide Tables E1 and E3. A null factor is not
 * tabulated. The diameter of a flat cable is its width.
 */
// prettier-ignore
export const CONDUIT_CABLE_SIZES = {
  stranded: [
    [1.5,  3.3,   31,   22],
    [2.5,    4,   43,   30],
    [  4,  4.6,   58,   43],
    [  6,  5.2,   88,   58],
    [ 10,  6.7,  146,  105],
    [ 16,  7.8,  202,  145],
    [ 25,  9.7,  385,  217],
    [ 35, 10.9, null, null],
    [ 50, 12.8, null, null],
    [ 70, 14.6, null, null],
    [ 95, 17.1, null, null],
    [120, 18.8, null, null],
    [150, 20.9, null, null],
    [185, 23.3, null, null],
    [240, 26.6, null, null],
    [300, 29.6, null, null],
    [400, 33.2, null, null],
  ],
  solid: [
    [  1, 2.9,   22,  16],
    [1.5, 3.2,   27,  22],
    [2.5, 3.9,   39,  30],
    [  4, 4.4, null,  43],
    [  6,   5, null,  58],
    [ 10, 6.4, null, 105],
  ],
  twin_and_earth: [
    [  1,  7.8, null, null],
    [1.5,  8.2, null, null],
    [2.5, 10.3, null, null],
    [  4, 11.9, null, null],
    [  6, 13.5, null, null],
    [ 10, 17.1, null, null],
    [ 16, 19.4, null, null],
  ],
};

export const SHORT_RUN_MAX_LENGTH_M = 3;

/**
 * Conduit factors for a short straight run, by outside diameter: Table E2.
 * 40 mm conduit takes the factor of 38 mm, the next smaller tabulated size.
 */
// prettier-ignore
export const SHORT_RUN_FACTORS = {
  16: 290, 20: 460, 25: 800, 32: 1400, 40: 1900, 50: 3500,
};

export const LONG_RUN_DIAMETERS_MM = [16, 20, 25, 32];

/**
 * Conduit factors for other runs, by number of bends: Table E4. A row is
 * [maximum length in m, factor for each of LONG_RUN_DIAMETERS_MM].
 */
// prettier-ignore
export const LONG_RUN_FACTORS = {
  0: [
    [3.5, 179, 290, 521, 911],
    [  4, 177, 286, 514, 900],
    [4.5, 174, 282, 507, 889],
    [  5, 171, 278, 500, 878],
    [  6, 167, 270, 487, 857],
    [  7, 162, 263, 475, 837],
    [  8, 158, 256, 463, 818],
    [  9, 154, 250, 452, 800],
    [ 10, 150, 244, 442, 783],
  ],
  1: [
    [  1, 188, 303, 543, 947],
    [1.5, 182, 294, 528, 923],
    [  2, 177, 286, 514, 900],
    [2.5, 171, 278, 500, 878],
    [  3, 167, 270, 487, 857],
    [3.5, 162, 263, 475, 837],
    [  4, 158, 256, 463, 818],
    [4.5, 154, 250, 452, 800],
    [  5, 150, 244, 442, 783],
    [  6, 143, 233, 422, 750],
    [  7, 136, 222, 404, 720],
    [  8, 130, 213, 388, 692],
    [  9, 125, 204, 373, 667],
    [ 10, 120, 196, 358, 643],
  ],
  2: [
    [  1, 177, 286, 514, 900],
    [1.5, 167, 270, 487, 857],
    [  2, 158, 256, 463, 818],
    [2.5, 150, 244, 442, 783],
    [  3, 143, 233, 422, 750],
    [3.5, 136, 222, 404, 720],
    [  4, 130, 213, 388, 692],
    [4.5, 125, 204, 373, 667],
    [  5, 120, 196, 358, 643],
    [  6, 111, 182, 333, 600],
    [  7, 103, 169, 311, 563],
    [  8,  97, 159, 292, 529],
    [  9,  91, 149, 275, 500],
    [ 10,  86, 141, 260, 474],
  ],
  3: [
    [  1, 158, 256, 463, 818],
    [1.5, 143, 233, 422, 750],
    [  2, 130, 213, 388, 692],
    [2.5, 120, 196, 358, 643],
    [  3, 111, 182, 333, 600],
    [3.5, 103, 169, 311, 563],
    [  4,  97, 159, 292, 529],
    [4.5,  91, 149, 275, 500],
    [  5,  86, 141, 260, 474],
  ],
  4: [
    [  1, 130, 213, 388, 692],
    [1.5, 111, 182, 333, 600],
    [  2,  97, 159, 292, 529],
    [2.5,  86, 141, 260, 474],
  ],
};
