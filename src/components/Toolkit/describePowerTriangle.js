import {formatSignificant} from '~domain/electrical/figures';

/** Returns FormulaBody's rows for the apparent and reactive power of `result`. */
export const describePowerTriangle = result => [
  [
    'Apparent power',
    result && `${formatSignificant(result.apparentPowerKva)} kVA`,
  ],
  [
    'Reactive power',
    result && `${formatSignificant(result.reactivePowerKvar)} kVAr`,
  ],
];
