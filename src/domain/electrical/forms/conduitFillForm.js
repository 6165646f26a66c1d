import {MAX_QUANTITY} from '~domain/quantity';
import {checkConduit, suggestConduit} from '../conduitFill';
import {findConduitCable, findConduitSpec} from '../conduits';
import {LENGTH_FIELD, parseFields} from './numberFields';

/** `cables` holds `{kind, sizeMm2, count}`. A blank length means no run. */
export const DEFAULT_CONDUIT_FILL_INPUTS = {
  material: 'pvc',
  diameterMm: 20,
  cables: [],
  lengthM: '',
  bendCount: 0,
};

/** Adds `count` cables, to their existing entry if there is one. */
export const addCable = (cables, {kind, sizeMm2, count = 1}) => {
  const existing = cables.find(
    cable => cable.kind === kind && cable.sizeMm2 === sizeMm2,
  );
  return existing
    ? cables.map(cable =>
        cable === existing
          ? {...cable, count: Math.min(cable.count + count, MAX_QUANTITY)}
          : cable,
      )
    : [...cables, {kind, sizeMm2, count}];
};

/** Adds the tabulated figures to each stored cable. */
export const resolveCables = cables =>
  cables.map(cable => ({...findConduitCable(cable), count: cable.count}));

/** `result` is null while there are no cables or the length is invalid. */
export const evaluateConduitFillForm = inputs => {
  const {values, errors, isComplete} = parseFields(
    {lengthM: LENGTH_FIELD},
    inputs,
  );
  const conduit = findConduitSpec(inputs.material, inputs.diameterMm);
  const cables = resolveCables(inputs.cables);
  if (cables.length === 0 || errors.lengthM) {
    return {errors, conduit, cables, result: null};
  }
  const run = isComplete ? {...values, bendCount: inputs.bendCount} : null;
  const result = {
    ...checkConduit(conduit, cables, run),
    suggestion: suggestConduit(inputs.material, cables, run),
  };
  return {errors, conduit, cables, result};
};
