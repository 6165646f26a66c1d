import CircleDot from 'lucide-react-native/icons/circle-dot';
import Heading from '~components/Common/Heading';
import LinkRow from '~components/Common/LinkRow';
import RowGroup from '~components/Common/RowGroup';
import SegmentedControl from '~components/Common/SegmentedControl';
import SelectField from '~components/Common/SelectField';
import Text from '~components/Common/Text';
import FieldRow from '~components/Toolkit/FieldRow';
import FigureTable from '~components/Toolkit/FigureTable';
import {BEND_OPTIONS, MATERIAL_OPTIONS} from '~components/Toolkit/options';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ScrollContent from '~containers/layouts/ScrollContent';
import {
  FACTOR_SOURCE,
  FILL_SOURCE,
  MAX_FILL_PERCENT,
} from '~domain/electrical/conduitFill';
import {formatFixed, formatSize} from '~domain/electrical/figures';
import {evaluateConduitTablesForm} from '~domain/electrical/forms/conduitTablesForm';
import useToolInputs from '~hooks/useToolInputs';

const BASIS_OPTIONS = [
  {value: 'fill', label: `${MAX_FILL_PERCENT}% fill`},
  {value: 'factors', label: 'Cable factors'},
];

const createBoreRow = ({diameterMm, boreMm, internalAreaMm2}) => ({
  cells: [diameterMm, formatFixed(boreMm, 1), formatFixed(internalAreaMm2, 1)],
  label: `${diameterMm} mm conduit, ${boreMm} mm bore, ${internalAreaMm2} mm²`,
});

const createCapacityRow = ({sizeMm2, counts}, conduits) => ({
  cells: [sizeMm2, ...counts],
  label: `${formatSize(sizeMm2)}: ${counts
    .map(
      (count, index) =>
        `${count ?? 'no figure'} in ${conduits[index].diameterMm} mm`,
    )
    .join(', ')}`,
});

const ConduitTablesScreen = ({navigation}) => {
  const [inputs, changeInputs] = useToolInputs('conduitTables');
  const {conduits, lengths, run, capacities} =
    evaluateConduitTablesForm(inputs);
  return (
    <ScreenLayout header={<ScreenHeader title="Conduit tables" />}>
      <ScrollContent>
        <RowGroup>
          <LinkRow
            icon={CircleDot}
            title="Conduit fill"
            subtitle="Check your own mix of cables"
            onPress={() => navigation.navigate('ConduitFill')}
          />
        </RowGroup>
        <SegmentedControl
          label="Conduit material"
          options={MATERIAL_OPTIONS}
          value={inputs.material}
          onChange={material => changeInputs({material})}
        />
        <FigureTable
          headings={['Size mm', 'Bore mm', 'Area mm²']}
          rows={conduits.map(createBoreRow)}
        />
        <Text variant="caption" color="textSecondary">
          Heavy gauge. Bores vary by maker, and are not part of BS 7671.
        </Text>
        <Heading>How many stranded singles fit</Heading>
        <SegmentedControl
          label="Capacity by"
          options={BASIS_OPTIONS}
          value={inputs.basis}
          onChange={basis => changeInputs({basis})}
        />
        {inputs.basis === 'factors' && (
          <FieldRow>
            <SelectField
              label="Bends"
              options={BEND_OPTIONS}
              value={run.bendCount}
              onChange={bendCount => changeInputs({bendCount})}
            />
            <SelectField
              label="Run up to"
              options={lengths.map(value => ({value, label: `${value} m`}))}
              value={run.lengthM}
              onChange={lengthM => changeInputs({lengthM})}
            />
          </FieldRow>
        )}
        <FigureTable
          headings={[
            'mm²',
            ...conduits.map(({diameterMm}) => `Ø${diameterMm}`),
          ]}
          rows={capacities.map(row => createCapacityRow(row, conduits))}
        />
        <Text variant="caption" color="textSecondary">
          {inputs.basis === 'fill' ? FILL_SOURCE : FACTOR_SOURCE}
        </Text>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default ConduitTablesScreen;
