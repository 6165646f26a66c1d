import Notice from '~components/Common/Notice';
import SegmentedControl from '~components/Common/SegmentedControl';
import SelectField from '~components/Common/SelectField';
import Text from '~components/Common/Text';
import ChipChoice from '~components/Toolkit/ChipChoice';
import FigureTable from '~components/Toolkit/FigureTable';
import {
  PHASE_OPTIONS,
  createMethodOptions,
  createOptions,
} from '~components/Toolkit/options';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ScrollContent from '~containers/layouts/ScrollContent';
import {
  CABLE_TYPES,
  METHODS,
  describeCableSource,
  getCableSpecs,
  getPhases,
} from '~domain/electrical/cables';
import {formatSize} from '~domain/electrical/figures';
import {getPhaseChanges} from '~domain/electrical/forms/cableFields';
import {resolveTableSelection} from '~domain/electrical/forms/cableTablesForm';
import useToolInputs from '~hooks/useToolInputs';

const CableTablesScreen = ({navigation}) => {
  const [filters, changeFilters] = useToolInputs('cableTables');
  const [dropInputs, changeDropInputs] = useToolInputs('voltageDrop');
  const selection = resolveTableSelection(filters);
  const {type, phase, method} = selection;
  const {typeAt70C} = CABLE_TYPES[type];

  const openVoltageDrop = sizeMm2 => {
    changeDropInputs({
      ...(phase !== dropInputs.phase && getPhaseChanges(phase)),
      ...selection,
      sizeMm2,
    });
    navigation.navigate('VoltageDrop');
  };

  return (
    <ScreenLayout header={<ScreenHeader title="Cable tables" />}>
      <ScrollContent>
        <ChipChoice
          label="Cable type"
          options={createOptions(CABLE_TYPES)}
          value={type}
          onChange={value => changeFilters({type: value})}
        />
        <SelectField
          label="Installation method"
          hint={METHODS[method].description}
          options={createMethodOptions(type, phase)}
          value={method}
          onChange={value => changeFilters({method: value})}
        />
        {getPhases(type).length > 1 && (
          <SegmentedControl
            label="Phases"
            options={PHASE_OPTIONS}
            value={phase}
            onChange={value => changeFilters({phase: value})}
          />
        )}
        {typeAt70C && (
          <Notice
            tone="warning"
            message={`These ratings need 90 °C terminals. Otherwise use the ${CABLE_TYPES[typeAt70C].label} table.`}
          />
        )}
        <FigureTable
          headings={['Size mm²', 'Rating A', 'mV/A/m']}
          rows={getCableSpecs(selection).map(({sizeMm2, ratingA, mVAm}) => ({
            cells: [sizeMm2, ratingA, mVAm],
            label: `${formatSize(sizeMm2)}, ${ratingA} A, ${mVAm} mV/A/m`,
            onPress: () => openVoltageDrop(sizeMm2),
          }))}
        />
        <Text variant="caption" color="textSecondary">
          {describeCableSource(selection)} One {phase}-phase circuit. Tap a row
          to check its voltage drop.
        </Text>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default CableTablesScreen;
