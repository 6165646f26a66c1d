import Cable from 'lucide-react-native/icons/cable';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Sigma from 'lucide-react-native/icons/sigma';
import Table from 'lucide-react-native/icons/table';
import Zap from 'lucide-react-native/icons/zap';
import Heading from '~components/Common/Heading';
import LinkRow from '~components/Common/LinkRow';
import RowGroup from '~components/Common/RowGroup';
import FieldRow from '~components/Toolkit/FieldRow';
import ToolTile from '~components/Toolkit/ToolTile';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ScrollContent from '~containers/layouts/ScrollContent';
import FindBranchRow from './FindBranchRow';

const ToolkitScreen = ({navigation}) => (
  <ScreenLayout
    header={
      <ScreenHeader isTabRoot title="Toolkit" subtitle="Works with no signal" />
    }>
    <ScrollContent>
      <FieldRow>
        <ToolTile
          icon={Zap}
          title="Voltage drop"
          description="Check a run, or find the smallest cable"
          onPress={() => navigation.navigate('VoltageDrop')}
        />
        <ToolTile
          icon={Cable}
          title="Cable sizing"
          description="Breaker, derating, drop and Zs"
          onPress={() => navigation.navigate('CableSizing')}
        />
      </FieldRow>
      <FieldRow>
        <ToolTile
          icon={CircleDot}
          title="Conduit fill"
          description="Will the cables fit?"
          onPress={() => navigation.navigate('ConduitFill')}
        />
        <ToolTile
          icon={Sigma}
          title="Formulae"
          description="Ohm's law, three-phase, power factor"
          onPress={() => navigation.navigate('Formulae')}
        />
      </FieldRow>
      <Heading>Reference</Heading>
      <RowGroup>
        <LinkRow
          icon={Table}
          title="Cable tables"
          subtitle="Ratings and mV/A/m"
          onPress={() => navigation.navigate('CableTables')}
        />
        <LinkRow
          icon={Cylinder}
          title="Conduit tables"
          subtitle="Sizes and capacities"
          onPress={() => navigation.navigate('ConduitTables')}
        />
        <FindBranchRow onPress={() => navigation.navigate('Branches')} />
      </RowGroup>
    </ScrollContent>
  </ScreenLayout>
);

export default ToolkitScreen;
