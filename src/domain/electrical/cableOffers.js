import {formatDecimal} from './figures';

const getConductors = ({phase, hasNeutral}) => {
  if (phase === 'single') {
    return 'single_phase';
  }
  return hasNeutral ? 'three_phase_and_neutral' : 'three_phase';
};

/** Returns the `GET /cables` parameters, or null if no size passed. */
export const getOfferParams = ({circuit, report}) =>
  report && report.verdict !== 'fail'
    ? {
        cableType: circuit.type,
        sizeMm2: report.sizeMm2,
        conductors: getConductors(circuit),
        lengthM: circuit.lengthM,
        isRing: circuit.circuitType === 'ring',
      }
    : null;

/** Returns, for example, "18 m cut" or "2 × 50 m drum". */
export const describeLineLength = ({product, qty, unitLengthM}) => {
  if (unitLengthM === 1) {
    return `${qty} m cut`;
  }
  const noun = product.unit === 'each' ? 'length' : product.unit;
  const unit = `${formatDecimal(unitLengthM)} m ${noun}`;
  return qty === 1 ? unit : `${qty} × ${unit}`;
};

/** Describes the lengths of an offer, which has a line per colour for singles. */
export const describeOfferLength = ({lines}) => {
  const [length, ...otherLengths] = new Set(lines.map(describeLineLength));
  if (lines.length === 1) {
    return length;
  }
  const colours = `${lines.length} colours`;
  return otherLengths.length === 0 ? `${colours}, each ${length}` : colours;
};

/** A ring is cut at every socket, so its drums need no extra joint. */
export const isJointNeeded = ({lines}, {isRing}) =>
  !isRing && lines.some(line => !line.isOneLength);

/** Returns whether the branch has all of an offer, or null if unknown. */
export const isOfferInStock = ({lines}) =>
  lines.some(({product}) => product.stockQty === null)
    ? null
    : lines.every(({product, qty}) => product.stockQty >= qty);
