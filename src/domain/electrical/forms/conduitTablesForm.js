import {calculateFactorCapacity, calculateFillCapacity} from '../conduitFill';
import {getConduitCables, getConduitSpecs, getRunLengths} from '../conduits';

// The cable factor tables stop here.
const MAX_SIZE_MM2 = 25;

/**
 * Returns the conduits, the tabulated `run` nearest to the inputs, and for each
 * stranded single the `counts` that each conduit holds (null if untabulated).
 */
export const evaluateConduitTablesForm = ({material, basis, ...inputs}) => {
  const conduits = getConduitSpecs(material);
  const lengths = getRunLengths(inputs.bendCount);
  const run = {
    bendCount: inputs.bendCount,
    lengthM:
      lengths.find(lengthM => lengthM >= inputs.lengthM) ??
      Math.max(...lengths),
  };
  const calculateCapacity =
    basis === 'fill' ? calculateFillCapacity : calculateFactorCapacity;
  const capacities = getConduitCables('stranded')
    .filter(cable => cable.sizeMm2 <= MAX_SIZE_MM2)
    .map(cable => ({
      sizeMm2: cable.sizeMm2,
      counts: conduits.map(conduit => calculateCapacity(conduit, cable, run)),
    }));
  return {conduits, lengths, run, capacities};
};
