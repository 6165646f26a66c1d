import {StyleSheet, View} from 'react-native';
import Chip from '~components/Common/Chip';
import {spacing} from '~theme/metrics';

/**
 * A choice among `options`, which are `{value, label}`. It wraps instead of
 * scrolling, so the figures below are never read with the choice out of view.
 */
const ChipChoice = ({label, options, value, onChange}) => (
  <View role="radiogroup" aria-label={label} style={styles.chips}>
    {options.map(option => (
      <View key={option.value} style={styles.chip}>
        <Chip
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  chip: {flexGrow: 1},
});

export default ChipChoice;
