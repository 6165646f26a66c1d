import {
  CABLE_TYPES,
  METHODS,
  PHASES,
  describeCable,
  describeCableSource,
} from './cables';
import {CIRCUIT_TYPES, getRatedSelection} from './cableSizing';
import {MAX_ZS_SIZE_MM2} from './earthLoop';
import {
  OHM,
  formatAgainstMaximum,
  formatCurrent,
  formatDecimal,
  formatFixed,
  formatRating,
  formatSize,
} from './figures';

export const CHECK_LABELS = {
  capacity: 'Capacity',
  drop: 'Voltage drop',
  zs: 'Earth loop Zs',
  minimumSize: 'Minimum size',
};

const VERDICT_WORDS = {pass: 'pass', fail: 'FAIL', unchecked: 'NOT CHECKED'};

const NOT_CHECKED_NOTE =
  'Not checked: TT systems, fault withstand (adiabatic) and the drop upstream of this circuit.';

const describeLength = ({circuitType, lengthM}) => {
  const {lengthDivisor} = CIRCUIT_TYPES[circuitType];
  const length = `${formatDecimal(lengthM)} m`;
  return lengthDivisor === 1 ? length : `${length} ÷ ${lengthDivisor}`;
};

const describeLoad = ({phase, powerKw, voltageV, powerFactor}, load) => {
  if (powerKw === undefined) {
    return `Load ${load} A`;
  }
  const rootThree = phase === 'three' ? '√3 × ' : '';
  return `Load ${formatDecimal(powerKw * 1000)} W ÷ (${rootThree}${voltageV} V × ${powerFactor}) = ${load} A`;
};

const describeCapacity = (circuit, {checks: {capacity}}) => {
  const {breakerRatingA} = circuit;
  const load = formatCurrent(circuit.currentA, breakerRatingA);
  const rating = formatRating(capacity.deratedRatingA);
  const sign = capacity.verdict === 'pass' ? '≤' : '>';
  const factors = Object.entries(capacity.factors)
    .map(([name, factor]) => `${formatFixed(factor, 2)} (${name})`)
    .join(' × ');
  const isRing = circuit.circuitType === 'ring';
  return {
    summary: isRing
      ? `${capacity.requiredRatingA} ${sign} ${rating} A`
      : `${load} ≤ ${breakerRatingA} ${sign} ${rating} A`,
    working: [
      `${describeLoad(circuit, load)}, on a ${breakerRatingA} A breaker`,
      `Rating ${capacity.baseRatingA} A × ${factors} = ${rating} A`,
      isRing
        ? `A ring needs a rating of ${capacity.requiredRatingA} A or more`
        : 'Load ≤ breaker ≤ derated rating',
    ],
  };
};

const describeDrop = (circuit, {mVAm, checks: {drop}}) => {
  const percent = formatAgainstMaximum(
    drop.dropPercent,
    drop.maxDropPercent,
    2,
  );
  const volts = formatFixed(drop.dropV, 2);
  return {
    summary: `${percent}% of ${drop.maxDropPercent}%`,
    working: [
      `${mVAm} mV/A/m × ${formatDecimal(circuit.currentA, 2)} A × ${describeLength(circuit)} ÷ 1000 = ${volts} V`,
      `${volts} V ÷ ${circuit.voltageV} V = ${percent}%`,
    ],
  };
};

const describeZs = (circuit, {checks: {zs}}) => {
  if (zs.verdict === 'unchecked') {
    const reason =
      zs.maxZsOhms === null
        ? 'the limits here are for 230 V to earth'
        : `above ${formatSize(MAX_ZS_SIZE_MM2)} it needs the cable's reactance`;
    return {
      summary: 'Not checked',
      working: [`Zs is unchecked: ${reason}. Work it out separately`],
    };
  }
  const ohms = formatAgainstMaximum(zs.zsOhms, zs.maxZsOhms, 2);
  const limit = `${formatFixed(zs.maxZsOhms, 2)} ${OHM}`;
  return {
    summary: `${ohms} of ${limit}`,
    working: [
      `Ze ${circuit.zeOhms} ${OHM} + ${formatDecimal(zs.loopMohmPerM)} m${OHM}/m × ${describeLength(circuit)} × ${zs.temperatureMultiplier} ÷ 1000 = ${ohms} ${OHM}`,
      `Limit ${limit} for a ${circuit.curve}${circuit.breakerRatingA} at 0.4 s, from BS 7671 Table 41.3`,
    ],
  };
};

const describeMinimumSize = (circuit, {sizeMm2, checks: {minimumSize}}) => ({
  summary: `${sizeMm2} ${minimumSize.verdict === 'pass' ? '≥' : '<'} ${formatSize(minimumSize.minSizeMm2)}`,
  working: [
    `${CIRCUIT_TYPES[circuit.circuitType].label} needs at least ${formatSize(minimumSize.minSizeMm2)}`,
  ],
});

const CHECK_DESCRIBERS = {
  capacity: describeCapacity,
  drop: describeDrop,
  zs: describeZs,
  minimumSize: describeMinimumSize,
};

const describeDecision = (circuit, {size, smallerSize, decidingCheckId}) => {
  const failedSize = size.verdict === 'fail' ? size : smallerSize;
  if (!failedSize) {
    return `${formatSize(size.sizeMm2)} is the smallest size in the table.`;
  }
  const label = CHECK_LABELS[decidingCheckId];
  const {summary} = CHECK_DESCRIBERS[decidingCheckId](circuit, failedSize);
  return failedSize === size
    ? `${label} fails even at ${formatSize(size.sizeMm2)}, the largest size: ${summary}.`
    : `${label} sets the size. ${formatSize(failedSize.sizeMm2)} fails it: ${summary}.`;
};

const listAssumptions = (circuit, {checks: {zs}}) => {
  const selection = getRatedSelection(circuit);
  const cpcSize = formatSize(zs.cpcSizeMm2);
  return [
    circuit.type === 'twin_and_earth'
      ? `The protective conductor is the cable's own ${cpcSize} earth.`
      : `The protective conductor is a ${cpcSize} core, the same size as the line. Armour or conduit as the only earth is not covered.`,
    selection.type !== circuit.type &&
      `${CABLE_TYPES[circuit.type].label} is rated at 70 °C here, to suit ordinary terminals.`,
    METHODS[circuit.method].includesInsulation &&
      `Method ${circuit.method} already allows for thermal insulation.`,
    describeCableSource(selection),
    NOT_CHECKED_NOTE,
  ].filter(Boolean);
};

/** Returns the display text of a `sizeCable` result that is not a refusal. */
export const createSizingReport = (circuit, result) => ({
  sizeMm2: result.size.sizeMm2,
  verdict: result.size.verdict,
  circuitLines: [
    describeCable(circuit),
    [
      CIRCUIT_TYPES[circuit.circuitType].label,
      `${PHASES[circuit.phase].label.toLowerCase()} ${circuit.voltageV} V`,
      `${circuit.curve}${circuit.breakerRatingA}`,
      `${circuit.lengthM} m`,
      `${circuit.temperatureC} °C`,
    ].join(', '),
  ],
  checks: Object.entries(CHECK_DESCRIBERS).map(([id, describeCheck]) => ({
    id,
    label: CHECK_LABELS[id],
    verdict: result.size.checks[id].verdict,
    isDeciding: id === result.decidingCheckId,
    ...describeCheck(circuit, result.size),
  })),
  decision: describeDecision(circuit, result),
  assumptions: listAssumptions(circuit, result.size),
});

/** Returns the plain text that Share sends for a size that did not fail. */
export const formatSizingReport = report =>
  [
    [`Cable size: ${formatSize(report.sizeMm2)}`, ...report.circuitLines],
    [report.decision],
    ...report.checks.map(({label, verdict, summary, working}) => [
      `${label} (${VERDICT_WORDS[verdict]}): ${summary}`,
      ...working,
    ]),
    report.assumptions,
    ['Worked out with Ferrule.'],
  ]
    .map(lines => lines.join('\n'))
    .join('\n\n');
