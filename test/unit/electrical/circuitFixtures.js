import {CABLE_TYPES, getMethods, getPhases} from '~domain/electrical/cables';

export const PROPERTY_OPTIONS = {seed: 7671, numRuns: 500};

export const ALL_SELECTIONS = Object.keys(CABLE_TYPES).flatMap(type =>
  getPhases(type).flatMap(phase =>
    getMethods(type, phase).map(method => ({type, phase, method})),
  ),
);

/** A 32 A radial in twin and earth, clipped direct, at reference conditions. */
export const buildCircuit = overrides => ({
  type: 'twin_and_earth',
  method: 'C',
  phase: 'single',
  circuitType: 'power',
  voltageV: 230,
  currentA: 30,
  lengthM: 10,
  curve: 'B',
  breakerRatingA: 32,
  zeOhms: 0.35,
  temperatureC: 30,
  circuitCount: 1,
  arrangement: 'bunched',
  insulationLengthMm: 0,
  has90CTerminals: false,
  ...overrides,
});
