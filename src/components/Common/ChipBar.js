import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '~theme/metrics';

/** A scrolling row of Chips that extends over its parent's gutters. */
const ChipBar = props => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.bar}
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter},
  content: {gap: spacing.small, paddingHorizontal: spacing.gutter},
});

export default ChipBar;
