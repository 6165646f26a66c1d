import {StyleSheet, View} from 'react-native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import IconButton from '~components/Common/IconButton';
import QuantityStepper from '~components/Common/QuantityStepper';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {CONDUIT_CABLE_KINDS} from '~domain/electrical/conduits';
import {formatSize} from '~domain/electrical/figures';
import {spacing} from '~theme/metrics';

const ConduitCableRow = ({cable, onChangeCount, onRemove}) => (
  <SplitRow style={styles.row}>
    <View accessible style={styles.text}>
      <Text weight="medium">{formatSize(cable.sizeMm2)}</Text>
      <Text variant="caption" color="textSecondary">
        {CONDUIT_CABLE_KINDS[cable.kind].label}
      </Text>
    </View>
    <View style={styles.controls}>
      <QuantityStepper
        value={cable.count}
        itemName={cable.name}
        onChange={onChangeCount}
      />
      <IconButton
        label={`Remove ${cable.name}`}
        icon={Trash2}
        variant="subtle"
        onPress={onRemove}
      />
    </View>
  </SplitRow>
);

const styles = StyleSheet.create({
  row: {columnGap: spacing.tight, paddingVertical: spacing.gap},
  text: {flexBasis: 64, flexGrow: 1},
  controls: {flexDirection: 'row', marginRight: -spacing.small},
});

export default ConduitCableRow;
