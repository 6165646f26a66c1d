import {CABLE_TYPES, PHASES, getCableSpecs} from '../cables';

export const DEFAULT_CABLE_INPUTS = {
  phase: 'single',
  voltageV: String(PHASES.single.nominalVoltageV),
  type: 'twin_and_earth',
  method: 'C',
};

/** Returns the input changes for choosing `phase`, which resets the voltage. */
export const getPhaseChanges = phase => ({
  phase,
  voltageV: String(PHASES[phase].nominalVoltageV),
});

/**
 * Returns `{cable: message}` if a change of phase has left the selection
 * untabulated. The user chooses again: a substitute could be rated higher.
 */
export const getCableErrors = selection =>
  getCableSpecs(selection).length > 0
    ? {}
    : {
        cable: `${CABLE_TYPES[selection.type].label} has no ${PHASES[selection.phase].label.toLowerCase()} rating. Choose another cable`,
      };
