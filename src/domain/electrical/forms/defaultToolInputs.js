import {DEFAULT_CABLE_INPUTS} from './cableFields';
import {DEFAULT_CABLE_SIZING_INPUTS} from './cableSizingForm';
import {DEFAULT_CONDUIT_FILL_INPUTS} from './conduitFillForm';
import {
  DEFAULT_OHMS_LAW_INPUTS,
  DEFAULT_POWER_FACTOR_INPUTS,
  DEFAULT_THREE_PHASE_INPUTS,
} from './formulaeForms';
import {DEFAULT_VOLTAGE_DROP_INPUTS} from './voltageDropForm';

export const DEFAULT_TOOL_INPUTS = {
  voltageDrop: DEFAULT_VOLTAGE_DROP_INPUTS,
  cableSizing: DEFAULT_CABLE_SIZING_INPUTS,
  conduitFill: DEFAULT_CONDUIT_FILL_INPUTS,
  formulae: {formulaName: 'ohmsLaw'},
  ohmsLaw: DEFAULT_OHMS_LAW_INPUTS,
  threePhase: DEFAULT_THREE_PHASE_INPUTS,
  powerFactor: DEFAULT_POWER_FACTOR_INPUTS,
  cableTables: DEFAULT_CABLE_INPUTS,
  conduitTables: {material: 'pvc', basis: 'fill', bendCount: 0, lengthM: 3},
};
