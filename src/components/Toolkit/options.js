import {
  CABLE_TYPES,
  METHODS,
  PHASES,
  getMethodReference,
  getMethods,
} from '~domain/electrical/cables';
import {BEND_COUNTS, CONDUIT_MATERIALS} from '~domain/electrical/conduits';

/** Turns `{value: {label}}` into the options of a choice control. */
export const createOptions = definitions =>
  Object.entries(definitions).map(([value, {label}]) => ({value, label}));

export const createNumberOptions = values =>
  values.map(value => ({value, label: String(value)}));

export const PHASE_OPTIONS = createOptions(PHASES);
export const MATERIAL_OPTIONS = createOptions(CONDUIT_MATERIALS);
export const BEND_OPTIONS = createNumberOptions(BEND_COUNTS);

export const createCableTypeOptions = types =>
  types.map(type => ({value: type, label: CABLE_TYPES[type].label}));

export const createMethodOptions = (type, phase) =>
  getMethods(type, phase).map(method => ({
    value: method,
    label: [getMethodReference(method), METHODS[method].label]
      .filter(Boolean)
      .join(' · '),
    description: METHODS[method].description,
  }));
