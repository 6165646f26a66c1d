import {
  getCableFactor,
  getConduitFactor,
  getConduitSpecs,
  getRunLengths,
} from './conduits';
import {combineVerdicts, getVerdict, isAtMost, roundDown} from './limits';

export const MAX_FILL_PERCENT = 40;

export const FILL_SOURCE = `The ${MAX_FILL_PERCENT}% fill is a rule of thumb, not part of BS 7671.`;

export const FACTOR_SOURCE =
  'Cable factors are from the On-Site Guide to BS 7671, Tables E1 to E4.';

const calculateArea = cable => Math.PI * (cable.overallDiameterMm / 2) ** 2;

const sumCables = (cables, getValue) =>
  cables.reduce((total, cable) => total + getValue(cable) * cable.count, 0);

const checkFill = (conduit, cables) => {
  const cableAreaMm2 = sumCables(cables, calculateArea);
  const fillPercent = (cableAreaMm2 / conduit.internalAreaMm2) * 100;
  return {
    cableAreaMm2,
    fillPercent,
    verdict: getVerdict(isAtMost(fillPercent, MAX_FILL_PERCENT)),
  };
};

const checkFactors = (conduit, cables, run) => {
  const maxLengthM = Math.max(...getRunLengths(run.bendCount));
  if (run.lengthM > maxLengthM) {
    return {
      verdict: 'fail',
      reason: `With these bends the limit is ${maxLengthM} m. Add a draw-in box.`,
    };
  }
  const conduitFactor = getConduitFactor(conduit.diameterMm, run);
  if (conduitFactor === null) {
    return {
      verdict: 'unchecked',
      reason: `No factor for ${conduit.diameterMm} mm conduit on this run.`,
    };
  }
  const cableFactor = sumCables(
    cables,
    cable => getCableFactor(cable, run) ?? 0,
  );
  const untabulatedCable = cables.find(
    cable => getCableFactor(cable, run) === null,
  );
  // A partial total can prove a fail, but never a pass.
  if (untabulatedCable && cableFactor <= conduitFactor) {
    return {
      verdict: 'unchecked',
      reason: `No factor for ${untabulatedCable.name}.`,
    };
  }
  return {
    cableFactor,
    conduitFactor,
    verdict: getVerdict(cableFactor <= conduitFactor),
  };
};

/**
 * Applies the area rule and, if `run` is given, the cable-factor method.
 * @param cables Entries of `getConduitCables`, each with a `count`.
 * @param {import('./conduits').ConduitRun | null} run
 */
export const checkConduit = (conduit, cables, run) => {
  const fill = checkFill(conduit, cables);
  const factors = run && checkFactors(conduit, cables, run);
  const verdict = combineVerdicts([fill.verdict, factors?.verdict ?? 'pass']);
  return {fill, factors, verdict};
};

/**
 * Returns `{diameterMm, verdict}` of the smallest conduit that fails no check,
 * or null.
 */
export const suggestConduit = (material, cables, run) =>
  getConduitSpecs(material)
    .map(conduit => ({
      diameterMm: conduit.diameterMm,
      verdict: checkConduit(conduit, cables, run).verdict,
    }))
    .find(({verdict}) => verdict !== 'fail') ?? null;

/** Returns how many of `cable` the area rule allows. */
export const calculateFillCapacity = (conduit, cable) =>
  roundDown(
    (conduit.internalAreaMm2 * MAX_FILL_PERCENT) / 100 / calculateArea(cable),
  );

/** Returns how many of `cable` the factors allow, or null if not tabulated. */
export const calculateFactorCapacity = (conduit, cable, run) => {
  const conduitFactor = getConduitFactor(conduit.diameterMm, run);
  const cableFactor = getCableFactor(cable, run);
  return conduitFactor === null || cableFactor === null
    ? null
    : Math.floor(conduitFactor / cableFactor);
};
