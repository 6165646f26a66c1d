import Eraser from 'lucide-react-native/icons/eraser';
import Button from '~components/Common/Button';
import {OHM, formatSignificant} from '~domain/electrical/figures';
import {
  editOhmsLawEntry,
  evaluateOhmsLawForm,
} from '~domain/electrical/forms/formulaeForms';
import FieldRow from './FieldRow';
import FormulaBody from './FormulaBody';
import NumberField from './NumberField';

const QUANTITIES = [
  {name: 'voltageV', label: 'Voltage', unit: 'V'},
  {name: 'currentA', label: 'Current', unit: 'A'},
  {name: 'resistanceOhms', label: 'Resistance', unit: OHM},
  {name: 'powerW', label: 'Power', unit: 'W'},
];

const describeResult = (result, texts) => {
  const [value, caption] = QUANTITIES.filter(({name}) => !(name in texts)).map(
    ({name, unit}) => `${formatSignificant(result[name])} ${unit}`,
  );
  return {value, caption};
};

const OhmsLawCalculator = ({inputs, changeInputs}) => {
  const {texts, errors, result} = evaluateOhmsLawForm(inputs);
  const form = {inputs: texts, errors};

  const renderField = ({name, label, unit}) => {
    const isDerived = Boolean(result) && !(name in texts);
    return (
      <NumberField
        key={name}
        form={form}
        name={name}
        label={label}
        suffix={unit}
        isMuted={isDerived}
        hint={isDerived ? 'Calculated' : undefined}
        value={
          isDerived ? formatSignificant(result[name]) : (texts[name] ?? '')
        }
        onChangeText={text =>
          changeInputs({entries: editOhmsLawEntry(inputs.entries, name, text)})
        }
      />
    );
  };

  return (
    <FormulaBody
      result={result && describeResult(result, texts)}
      errors={errors}
      prompt="Enter any two values"
      working="V = I × R and P = V × I, from the last two values that you edit">
      <FieldRow>{QUANTITIES.slice(0, 2).map(renderField)}</FieldRow>
      <FieldRow>{QUANTITIES.slice(2).map(renderField)}</FieldRow>
      <Button
        label="Clear"
        icon={Eraser}
        variant="outline"
        onPress={() => changeInputs({entries: []})}
      />
    </FormulaBody>
  );
};

export default OhmsLawCalculator;
