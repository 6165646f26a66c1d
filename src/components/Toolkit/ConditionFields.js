import SelectField from '~components/Common/SelectField';
import {CABLE_TYPES, METHODS} from '~domain/electrical/cables';
import {
  ARRANGEMENTS,
  INSULATION_LENGTHS_MM,
  describeInsulationLength,
} from '~domain/electrical/derating';
import {
  getArrangement,
  getTemperatureInputName,
} from '~domain/electrical/forms/cableSizingForm';
import FieldRow from './FieldRow';
import NumberField from './NumberField';
import SegmentedField from './SegmentedField';

const INSULATION_OPTIONS = INSULATION_LENGTHS_MM.map(value => ({
  value,
  label: describeInsulationLength(value),
}));

const TERMINAL_OPTIONS = [
  {value: false, label: '70 °C'},
  {value: true, label: '90 °C'},
];

/** The Cable sizing inputs that derate the cable. */
const ConditionFields = ({form}) => {
  const {inputs, errors, changeInputs} = form;
  const {isBuried, includesInsulation, arrangements} = METHODS[inputs.method];
  return (
    <>
      <FieldRow>
        <NumberField
          form={form}
          name={getTemperatureInputName(inputs.method)}
          label={isBuried ? 'Ground temperature' : 'Air temperature'}
          error={errors.temperatureC}
          suffix="°C"
        />
        <NumberField
          form={form}
          name="circuitCount"
          label="Circuits in group"
          inputMode="numeric"
        />
      </FieldRow>
      {arrangements.length > 1 && Number(inputs.circuitCount) !== 1 && (
        <SelectField
          label="Grouped as"
          options={arrangements.map(value => ({
            value,
            label: ARRANGEMENTS[value],
          }))}
          value={getArrangement(inputs)}
          onChange={arrangement => changeInputs({arrangement})}
        />
      )}
      {!includesInsulation && (
        <SelectField
          label="Surrounded by thermal insulation"
          options={INSULATION_OPTIONS}
          value={inputs.insulationLengthMm}
          onChange={insulationLengthMm => changeInputs({insulationLengthMm})}
        />
      )}
      {CABLE_TYPES[inputs.type].typeAt70C && (
        <SegmentedField
          label="Terminals rated for"
          hint="Choose 90 °C only if the equipment at both ends allows it"
          options={TERMINAL_OPTIONS}
          value={inputs.has90CTerminals}
          onChange={has90CTerminals => changeInputs({has90CTerminals})}
        />
      )}
    </>
  );
};

export default ConditionFields;
