import {getMethods, getPhases} from '../cables';

const pickAvailable = (value, values) =>
  values.includes(value) ? value : values[0];

/** Returns the tabulated selection of `type` that keeps most of the filters. */
export const resolveTableSelection = ({type, ...filters}) => {
  const phase = pickAvailable(filters.phase, getPhases(type));
  const method = pickAvailable(filters.method, getMethods(type, phase));
  return {type, phase, method};
};
