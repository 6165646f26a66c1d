import {formatFixed, formatSignificant} from '~domain/electrical/figures';
import {evaluatePowerFactorForm} from '~domain/electrical/forms/formulaeForms';
import FieldRow from './FieldRow';
import FormulaBody from './FormulaBody';
import NumberField from './NumberField';
import SegmentedField from './SegmentedField';
import {describePowerTriangle} from './describePowerTriangle';
import {createOptions} from './options';

const KNOWN_FIELDS = {
  apparentPowerKva: {label: 'kVA', fieldLabel: 'Apparent power', unit: 'kVA'},
  powerFactor: {label: 'Power factor', fieldLabel: 'Present factor'},
};

/** Returns FormulaBody's `result` and `rows`, led by what was not entered. */
const describeResult = (result, knownField) => {
  const rows = describePowerTriangle(result);
  const powerFactor = result && {
    value: formatFixed(result.powerFactor, 3),
    caption: 'power factor',
  };
  const correction =
    result && result.correctionKvar !== null
      ? `${formatSignificant(result.correctionKvar)} kVAr`
      : null;
  if (knownField === 'apparentPowerKva') {
    return {result: powerFactor, rows: [...rows, ['Correction', correction]]};
  }
  return {
    result: correction
      ? {value: correction, caption: 'correction'}
      : powerFactor,
    rows,
  };
};

const PowerFactorCalculator = ({inputs, changeInputs}) => {
  const {errors, result} = evaluatePowerFactorForm(inputs);
  const form = {inputs, errors, changeInputs};
  const known = KNOWN_FIELDS[inputs.knownField];
  return (
    <FormulaBody
      {...describeResult(result, inputs.knownField)}
      errors={errors}
      working="Power factor = kW ÷ kVA. Correction = kVAr now − kVAr at the target.">
      <SegmentedField
        label="I know the kW and the"
        options={createOptions(KNOWN_FIELDS)}
        value={inputs.knownField}
        onChange={knownField => changeInputs({knownField})}
      />
      <FieldRow>
        <NumberField
          form={form}
          name="powerKw"
          label="Real power"
          suffix="kW"
        />
        <NumberField
          form={form}
          name={inputs.knownField}
          label={known.fieldLabel}
          suffix={known.unit}
        />
      </FieldRow>
      <NumberField
        form={form}
        name="targetPowerFactor"
        label="Target factor"
        hint="Gives the capacitor kVAr for correction"
      />
    </FormulaBody>
  );
};

export default PowerFactorCalculator;
