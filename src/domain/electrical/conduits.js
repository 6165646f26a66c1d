import {formatSize} from './figures';
import {
  CONDUIT_CABLE_SIZES,
  CONDUIT_SIZES,
  LONG_RUN_DIAMETERS_MM,
  LONG_RUN_FACTORS,
  SHORT_RUN_FACTORS,
  SHORT_RUN_MAX_LENGTH_M,
} from './tables/conduitCapacities';

/** @typedef {{lengthM: number, bendCount: number}} ConduitRun */

export const CONDUIT_MATERIALS = {pvc: {label: 'PVC'}, steel: {label: 'Steel'}};

export const CONDUIT_CABLE_KINDS = {
  stranded: {label: 'Stranded singles', name: 'stranded single'},
  solid: {label: 'Solid singles', name: 'solid single'},
  twin_and_earth: {label: 'Twin and earth', name: 'twin and earth'},
};

export const BEND_COUNTS = Object.keys(LONG_RUN_FACTORS).map(Number);

export const getConduitSpecs = material =>
  CONDUIT_SIZES[material].map(([diameterMm, boreMm, internalAreaMm2]) => ({
    diameterMm,
    boreMm,
    internalAreaMm2,
  }));

export const findConduitSpec = (material, diameterMm) =>
  getConduitSpecs(material).find(spec => spec.diameterMm === diameterMm);

export const getConduitCables = kind =>
  CONDUIT_CABLE_SIZES[kind].map(
    ([sizeMm2, overallDiameterMm, shortRunFactor, longRunFactor]) => ({
      kind,
      sizeMm2,
      name: `${formatSize(sizeMm2)} ${CONDUIT_CABLE_KINDS[kind].name}`,
      overallDiameterMm,
      shortRunFactor,
      longRunFactor,
    }),
  );

export const findConduitCable = ({kind, sizeMm2}) =>
  getConduitCables(kind).find(cable => cable.sizeMm2 === sizeMm2);

const isShortRun = ({lengthM, bendCount}) =>
  bendCount === 0 && lengthM <= SHORT_RUN_MAX_LENGTH_M;

/** Returns the tabulated lengths in m for `bendCount`, ascending. */
export const getRunLengths = bendCount => [
  ...(bendCount === 0 ? [SHORT_RUN_MAX_LENGTH_M] : []),
  ...LONG_RUN_FACTORS[bendCount].map(([maxLengthM]) => maxLengthM),
];

/** Returns the factor of `cable` for `run`, or null if not tabulated. */
export const getCableFactor = (cable, run) =>
  isShortRun(run) ? cable.shortRunFactor : cable.longRunFactor;

/** Returns the factor at the next longer row, or null if not tabulated. */
export const getConduitFactor = (diameterMm, run) => {
  if (isShortRun(run)) {
    return SHORT_RUN_FACTORS[diameterMm];
  }
  const [, ...factors] =
    LONG_RUN_FACTORS[run.bendCount].find(
      ([maxLengthM]) => run.lengthM <= maxLengthM,
    ) ?? [];
  return factors[LONG_RUN_DIAMETERS_MM.indexOf(diameterMm)] ?? null;
};
