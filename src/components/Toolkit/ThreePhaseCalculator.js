import {formatSignificant} from '~domain/electrical/figures';
import {evaluateThreePhaseForm} from '~domain/electrical/forms/formulaeForms';
import FieldRow from './FieldRow';
import FormulaBody from './FormulaBody';
import NumberField from './NumberField';
import SegmentedField from './SegmentedField';
import {describePowerTriangle} from './describePowerTriangle';
import {createOptions} from './options';

const KNOWN_FIELDS = {
  currentA: {
    label: 'Current',
    fieldLabel: 'Line current',
    unit: 'A',
    working: 'kW = √3 × V × A × power factor ÷ 1000, for a balanced load',
    describeResult: ({powerKw}) => ({
      value: `${formatSignificant(powerKw)} kW`,
      caption: 'real power',
    }),
  },
  powerKw: {
    label: 'Power',
    fieldLabel: 'Real power',
    unit: 'kW',
    working: 'A = kW × 1000 ÷ (√3 × V × power factor), for a balanced load',
    describeResult: ({currentA}) => ({
      value: `${formatSignificant(currentA)} A`,
      caption: 'in each line',
    }),
  },
};

const ThreePhaseCalculator = ({inputs, changeInputs}) => {
  const {errors, result} = evaluateThreePhaseForm(inputs);
  const form = {inputs, errors, changeInputs};
  const known = KNOWN_FIELDS[inputs.knownField];
  return (
    <FormulaBody
      result={result && known.describeResult(result)}
      rows={describePowerTriangle(result)}
      errors={errors}
      working={known.working}>
      <SegmentedField
        label="I know the"
        options={createOptions(KNOWN_FIELDS)}
        value={inputs.knownField}
        onChange={knownField => changeInputs({knownField})}
      />
      <FieldRow>
        <NumberField
          form={form}
          name={inputs.knownField}
          label={known.fieldLabel}
          suffix={known.unit}
        />
        <NumberField form={form} name="powerFactor" label="Power factor" />
      </FieldRow>
      <NumberField
        form={form}
        name="voltageV"
        label="Line voltage"
        hint="Between two lines: 400 V on a UK supply, not 230 V"
        suffix="V"
      />
    </FormulaBody>
  );
};

export default ThreePhaseCalculator;
