import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme/metrics';
import Chip from './Chip';
import ChipBar from './ChipBar';

/** Chips for `statuses`, above a list. A null `value` is All. */
const StatusFilter = ({statuses, describeStatus, value, onChange}) => (
  <View style={styles.filter}>
    <ChipBar>
      {[null, ...statuses].map(status => (
        <Chip
          key={status}
          label={status ? describeStatus(status).label : 'All'}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipBar>
  </View>
);

const styles = StyleSheet.create({
  filter: {paddingHorizontal: spacing.gutter, paddingTop: spacing.gap},
});

export default StatusFilter;
