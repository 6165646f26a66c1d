// Each row is [upper bound of the condition, factor], in ascending order.

/** Air temperature in °C, by conductor temperature: Tables 4B1 and 4F3A. */
// prettier-ignore
export const AIR_TEMPERATURE_FACTORS = {
  60: [
    [30, 1], [35, 0.91], [40, 0.82], [45, 0.71], [50, 0.58], [55, 0.41],
  ],
  70: [
    [25, 1.03], [30, 1], [35, 0.94], [40, 0.87], [45, 0.79], [50, 0.71],
    [55, 0.61], [60, 0.5],
  ],
  90: [
    [25, 1.02], [30, 1], [35, 0.96], [40, 0.91], [45, 0.87], [50, 0.82],
    [55, 0.76], [60, 0.71], [65, 0.65], [70, 0.58], [75, 0.5], [80, 0.41],
  ],
};

/** Ground temperature in °C, by conductor temperature: Table 4B2. */
// prettier-ignore
export const GROUND_TEMPERATURE_FACTORS = {
  70: [
    [10, 1.1], [15, 1.05], [20, 1], [25, 0.95], [30, 0.89], [35, 0.84],
    [40, 0.77], [45, 0.71], [50, 0.63], [55, 0.55], [60, 0.45],
  ],
  90: [
    [10, 1.07], [15, 1.04], [20, 1], [25, 0.96], [30, 0.93], [35, 0.89],
    [40, 0.85], [45, 0.8], [50, 0.76], [55, 0.71], [60, 0.65],
  ],
};

/** Number of circuits, by arrangement: Table 4C1. */
// prettier-ignore
export const GROUPING_FACTORS = {
  bunched: [
    [1, 1], [2, 0.8], [3, 0.7], [4, 0.65], [5, 0.6], [6, 0.57], [7, 0.54],
    [8, 0.52], [9, 0.5], [12, 0.45], [16, 0.41], [20, 0.38],
  ],
  wall: [
    [1, 1], [2, 0.85], [3, 0.79], [4, 0.75], [5, 0.73], [6, 0.72], [7, 0.72],
    [8, 0.71], [9, 0.7], [12, 0.7], [16, 0.7], [20, 0.7],
  ],
  tray: [
    [1, 1], [2, 0.88], [3, 0.82], [4, 0.77], [5, 0.75], [6, 0.73], [7, 0.73],
    [8, 0.72], [9, 0.72], [12, 0.72], [16, 0.72], [20, 0.72],
  ],
  ladder: [
    [1, 1], [2, 0.87], [3, 0.82], [4, 0.8], [5, 0.8], [6, 0.79], [7, 0.79],
    [8, 0.78], [9, 0.78], [12, 0.78], [16, 0.78], [20, 0.78],
  ],
};

/** Length in mm surrounded by thermal insulation, up to 10 mm²: Table 52.2. */
// prettier-ignore
export const INSULATION_FACTORS = [
  [0, 1], [50, 0.88], [100, 0.78], [200, 0.63], [400, 0.51],
];

export const INSULATION_TABLE_MAX_SIZE_MM2 = 10;

/** Any size surrounded for 500 mm or more: Regulation 523.9. */
export const FULL_INSULATION_FACTOR = 0.5;

/** Cc for a buried cable whose breaker gives overload protection. */
export const BURIED_FACTOR = 0.9;
