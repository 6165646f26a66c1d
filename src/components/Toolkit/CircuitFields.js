import SelectField from '~components/Common/SelectField';
import {CIRCUIT_TYPES} from '~domain/electrical/cableSizing';
import {formatSize} from '~domain/electrical/figures';
import {getCircuitTypeChanges} from '~domain/electrical/forms/cableSizingForm';
import BreakerField from './BreakerField';
import CableField from './CableField';
import FieldRow from './FieldRow';
import NumberField from './NumberField';
import UnitButton from './UnitButton';

const CIRCUIT_OPTIONS = Object.entries(CIRCUIT_TYPES).map(
  ([value, {label, minSizeMm2, maxDropPercent}]) => ({
    value,
    label,
    description: `${formatSize(minSizeMm2)} or larger, ${maxDropPercent}% drop`,
  }),
);

/** The Cable sizing inputs that change with every circuit. */
const CircuitFields = ({form}) => {
  const {inputs, changeInputs} = form;
  return (
    <>
      <FieldRow>
        <NumberField
          form={form}
          name="load"
          label="Load"
          suffix={
            <UnitButton
              unit={inputs.loadUnit}
              otherUnit={inputs.loadUnit === 'kW' ? 'A' : 'kW'}
              onChange={loadUnit => changeInputs({loadUnit})}
            />
          }
        />
        <BreakerField form={form} />
      </FieldRow>
      <FieldRow>
        <NumberField
          form={form}
          name="lengthM"
          label={
            inputs.circuitType === 'ring' ? 'Whole loop length' : 'Run length'
          }
          suffix="m"
        />
        <SelectField
          label="Circuit"
          options={CIRCUIT_OPTIONS}
          value={inputs.circuitType}
          onChange={value => changeInputs(getCircuitTypeChanges(value))}
        />
      </FieldRow>
      <CableField form={form} />
    </>
  );
};

export default CircuitFields;
