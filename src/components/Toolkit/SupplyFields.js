import SegmentedControl from '~components/Common/SegmentedControl';
import {OHM} from '~domain/electrical/figures';
import {getPhaseChanges} from '~domain/electrical/forms/cableFields';
import {EARTHING_SYSTEMS} from '~domain/electrical/forms/cableSizingForm';
import FieldRow from './FieldRow';
import NumberField from './NumberField';
import SegmentedField from './SegmentedField';
import {PHASE_OPTIONS, createOptions} from './options';

const EARTHING_OPTIONS = createOptions(EARTHING_SYSTEMS);

const NEUTRAL_OPTIONS = [
  {value: true, label: 'With neutral'},
  {value: false, label: 'No neutral'},
];

const SupplyFields = ({form}) => {
  const {inputs, changeInputs} = form;
  const {zeOhms} = EARTHING_SYSTEMS[inputs.earthing];
  return (
    <>
      <SegmentedControl
        label="Phases"
        options={PHASE_OPTIONS}
        value={inputs.phase}
        onChange={phase => changeInputs(getPhaseChanges(phase))}
      />
      {inputs.phase === 'three' && (
        <SegmentedField
          label="Conductors to buy"
          options={NEUTRAL_OPTIONS}
          value={inputs.hasNeutral}
          onChange={hasNeutral => changeInputs({hasNeutral})}
        />
      )}
      <FieldRow>
        <NumberField
          form={form}
          name="voltageV"
          label="Supply voltage"
          suffix="V"
        />
        {inputs.loadUnit === 'kW' && (
          <NumberField form={form} name="powerFactor" label="Power factor" />
        )}
      </FieldRow>
      <SegmentedField
        label="Earthing"
        hint={zeOhms && `Ze is taken as ${zeOhms} ${OHM}`}
        options={EARTHING_OPTIONS}
        value={inputs.earthing}
        onChange={earthing => changeInputs({earthing})}
      />
      {inputs.earthing === 'measured' && (
        <NumberField
          form={form}
          name="zeOhms"
          label="Measured Ze"
          hint="For a circuit from a sub-board, enter the Zs at that board"
          suffix={OHM}
        />
      )}
    </>
  );
};

export default SupplyFields;
