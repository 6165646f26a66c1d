import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme/metrics';

/** Puts two children at opposite ends, and stacks them when they do not fit. */
const SplitRow = ({style, ...props}) => (
  <View style={[styles.row, style]} {...props} />
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.tight,
  },
});

export default SplitRow;
