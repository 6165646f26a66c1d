import SegmentedControl from '~components/Common/SegmentedControl';
import {getPhaseChanges} from '~domain/electrical/forms/cableFields';
import {MAX_DROP_PERCENT} from '~domain/electrical/voltageDrop';
import FieldRow from './FieldRow';
import NumberField from './NumberField';
import {PHASE_OPTIONS} from './options';

const LIMIT_OPTIONS = [
  {value: MAX_DROP_PERCENT.power, label: `Power ${MAX_DROP_PERCENT.power}%`},
  {
    value: MAX_DROP_PERCENT.lighting,
    label: `Lighting ${MAX_DROP_PERCENT.lighting}%`,
  },
];

/** The electrical inputs of Voltage drop. */
const RunFields = ({form}) => {
  const {inputs, changeInputs} = form;
  return (
    <>
      <SegmentedControl
        label="Circuit type"
        options={PHASE_OPTIONS}
        value={inputs.phase}
        onChange={phase => changeInputs(getPhaseChanges(phase))}
      />
      <FieldRow>
        <NumberField
          form={form}
          name="currentA"
          label="Design current"
          suffix="A"
        />
        <NumberField
          form={form}
          name="lengthM"
          label="Run length"
          placeholder="One way"
          suffix="m"
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          form={form}
          name="voltageV"
          label="Supply voltage"
          suffix="V"
        />
        <NumberField
          form={form}
          name="maxDropPercent"
          label="Permitted drop"
          suffix="%"
        />
      </FieldRow>
      <SegmentedControl
        label="Standard limits"
        options={LIMIT_OPTIONS}
        value={Number(inputs.maxDropPercent)}
        onChange={percent => changeInputs({maxDropPercent: String(percent)})}
      />
    </>
  );
};

export default RunFields;
