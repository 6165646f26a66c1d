import {StyleSheet} from 'react-native';
import {spacing} from '~theme/metrics';
import SplitRow from './SplitRow';
import Text from './Text';

/** A label and its value, for a RowGroup. */
const ValueRow = ({label, value}) => (
  <SplitRow accessible style={styles.row}>
    <Text color="textSecondary" style={styles.text}>
      {label}
    </Text>
    <Text weight="medium" style={styles.text}>
      {value}
    </Text>
  </SplitRow>
);

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.gap},
  text: {flexShrink: 1},
});

export default ValueRow;
