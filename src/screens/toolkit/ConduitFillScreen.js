import Heading from '~components/Common/Heading';
import RowGroup from '~components/Common/RowGroup';
import SegmentedControl from '~components/Common/SegmentedControl';
import Text from '~components/Common/Text';
import AddCableButton from '~components/Toolkit/AddCableButton';
import ConduitCableRow from '~components/Toolkit/ConduitCableRow';
import ConduitFillBody from '~components/Toolkit/ConduitFillBody';
import NumberField from '~components/Toolkit/NumberField';
import SegmentedField from '~components/Toolkit/SegmentedField';
import {
  BEND_OPTIONS,
  MATERIAL_OPTIONS,
  createNumberOptions,
} from '~components/Toolkit/options';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {FACTOR_SOURCE, FILL_SOURCE} from '~domain/electrical/conduitFill';
import {getConduitSpecs} from '~domain/electrical/conduits';
import useConduitFill from '~hooks/useConduitFill';

const ConduitFillScreen = () => {
  const form = useConduitFill();
  const {inputs, cables, changeInputs} = form;
  const diameters = getConduitSpecs(inputs.material).map(
    spec => spec.diameterMm,
  );
  return (
    <ScreenLayout header={<ScreenHeader title="Conduit fill" />}>
      <ConduitFillBody form={form}>
        <SegmentedField
          label="Conduit diameter, mm"
          options={createNumberOptions(diameters)}
          value={inputs.diameterMm}
          onChange={diameterMm => changeInputs({diameterMm})}
        />
        <SegmentedControl
          label="Conduit material"
          options={MATERIAL_OPTIONS}
          value={inputs.material}
          onChange={material => changeInputs({material})}
        />
        <Heading>Cables</Heading>
        {cables.length > 0 && (
          <RowGroup>
            {cables.map((cable, index) => (
              <ConduitCableRow
                key={cable.name}
                cable={cable}
                onChangeCount={count => form.changeCount(index, count)}
                onRemove={() => form.removeCable(index)}
              />
            ))}
          </RowGroup>
        )}
        <AddCableButton
          variant={cables.length > 0 ? 'outline' : 'accent'}
          onAdd={form.addToCables}
        />
        <Heading>Run</Heading>
        <NumberField
          form={form}
          name="lengthM"
          label="Length between draw-in points"
          placeholder="Optional"
          hint="Give a length to add the UK cable-factor check"
          suffix="m"
        />
        <SegmentedField
          label="Bends of 90°"
          options={BEND_OPTIONS}
          value={inputs.bendCount}
          onChange={bendCount => changeInputs({bendCount})}
        />
        <Text variant="caption" color="textSecondary">
          {FILL_SOURCE} {FACTOR_SOURCE}
        </Text>
      </ConduitFillBody>
    </ScreenLayout>
  );
};

export default ConduitFillScreen;
