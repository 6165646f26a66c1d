import {CABLE_TYPES} from './cables';
import {getPhaseFactor} from './formulae';
import {isAtMost, roundDown} from './limits';
import {
  MAX_ZS_OHMS,
  RESISTANCES_MOHM_PER_M,
  TWIN_AND_EARTH_CPC_SIZES_MM2,
} from './tables/earthFaultLoop';

export const BREAKER_CURVES = Object.keys(MAX_ZS_OHMS);

/** Above this size reactance matters, and resistance is only a lower bound. */
export const MAX_ZS_SIZE_MM2 = 35;

const TABLE_VOLTAGE_TO_EARTH_V = 230;

// Lower supplies, such as 110 V centre-tapped, have limits of their own.
const MIN_VOLTAGE_TO_EARTH_V = 200;

/** Returns the tabulated ratings in A of a breaker curve, ascending. */
export const getBreakerRatings = curve =>
  Object.keys(MAX_ZS_OHMS[curve]).map(Number);

/**
 * Returns the 0.4 s limit in ohms, or null if the supply is not low-voltage
 * mains. Below 230 V to earth the limit falls in proportion; it never rises.
 */
export const getMaxZs = ({curve, breakerRatingA, phase, voltageV}) => {
  const voltageToEarthV = voltageV / getPhaseFactor(phase);
  if (voltageToEarthV < MIN_VOLTAGE_TO_EARTH_V) {
    return null;
  }
  const scale = Math.min(1, voltageToEarthV / TABLE_VOLTAGE_TO_EARTH_V);
  return roundDown(MAX_ZS_OHMS[curve][breakerRatingA] * scale * 100) / 100;
};

const getZsVerdict = (zsOhms, maxZsOhms, sizeMm2) => {
  if (maxZsOhms === null) {
    return 'unchecked';
  }
  // Reactance only adds, so a resistive fail holds at every size.
  if (!isAtMost(zsOhms, maxZsOhms)) {
    return 'fail';
  }
  return sizeMm2 > MAX_ZS_SIZE_MM2 ? 'unchecked' : 'pass';
};

/** `lengthM` is the radial length that has the same r1 + r2 as the circuit. */
export const checkEarthLoop = ({type, sizeMm2, lengthM, zeOhms, maxZsOhms}) => {
  const cpcSizeMm2 =
    type === 'twin_and_earth' ? TWIN_AND_EARTH_CPC_SIZES_MM2[sizeMm2] : sizeMm2;
  const resistances =
    RESISTANCES_MOHM_PER_M[type === 'flex' ? 'flexible' : 'rigid'];
  const loopMohmPerM = resistances[sizeMm2] + resistances[cpcSizeMm2];
  // From 20 °C to the conductor's operating temperature.
  const temperatureMultiplier =
    CABLE_TYPES[type].conductorTemperatureC === 90 ? 1.28 : 1.2;
  const zsOhms =
    zeOhms + (loopMohmPerM * lengthM * temperatureMultiplier) / 1000;
  return {
    cpcSizeMm2,
    loopMohmPerM,
    temperatureMultiplier,
    zsOhms,
    maxZsOhms,
    verdict: getZsVerdict(zsOhms, maxZsOhms, sizeMm2),
  };
};
