/** Returns the ratio of apparent power to line voltage times line current. */
export const getPhaseFactor = phase => (phase === 'three' ? Math.sqrt(3) : 1);

const solveVoltage = ({voltageV, currentA, resistanceOhms, powerW}) => {
  if (voltageV !== undefined) {
    return voltageV;
  }
  if (currentA === undefined) {
    return Math.sqrt(powerW * resistanceOhms);
  }
  return powerW === undefined ? currentA * resistanceOhms : powerW / currentA;
};

const solveCurrent = ({currentA, resistanceOhms, powerW}, voltageV) =>
  currentA ??
  (powerW === undefined ? voltageV / resistanceOhms : powerW / voltageV);

/** Returns voltageV, currentA, resistanceOhms and powerW from any two, > 0. */
export const solveOhmsLaw = known => {
  const voltageV = solveVoltage(known);
  const currentA = solveCurrent(known, voltageV);
  return {
    voltageV,
    currentA,
    resistanceOhms: voltageV / currentA,
    powerW: voltageV * currentA,
  };
};

/** For three phase, `voltageV` is line to line and the load is balanced. */
export const calculateCurrent = ({phase, powerKw, voltageV, powerFactor}) =>
  (powerKw * 1000) / (getPhaseFactor(phase) * voltageV * powerFactor);

const calculateReactivePower = (powerKw, powerFactor) =>
  powerKw * Math.tan(Math.acos(powerFactor));

/** Returns the three sides of the power triangle. */
export const calculatePowerTriangle = (powerKw, powerFactor) => ({
  powerKw,
  apparentPowerKva: powerKw / powerFactor,
  reactivePowerKvar: calculateReactivePower(powerKw, powerFactor),
});

/** Returns the real power in kW of a balanced three-phase load. */
export const calculateThreePhasePower = ({voltageV, currentA, powerFactor}) =>
  (getPhaseFactor('three') * voltageV * currentA * powerFactor) / 1000;

/** Returns the capacitor kVAr that raises `powerFactor` to the target. */
export const calculateCorrection = ({
  powerKw,
  powerFactor,
  targetPowerFactor,
}) =>
  calculateReactivePower(powerKw, powerFactor) -
  calculateReactivePower(powerKw, targetPowerFactor);
