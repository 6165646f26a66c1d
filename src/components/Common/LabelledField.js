import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme/metrics';
import FieldMessage from './FieldMessage';
import Text from './Text';

/** Puts a label above a control, and its error or hint below. */
const LabelledField = ({ref, label, error, hint, style, children}) => (
  <View ref={ref} collapsable={false} style={[styles.field, style]}>
    {/* The control carries the same text as its accessible name. */}
    <Text aria-hidden variant="label" color="textSecondary">
      {label}
    </Text>
    {children}
    <FieldMessage error={error} hint={hint} />
  </View>
);

const styles = StyleSheet.create({
  field: {gap: spacing.tight},
});

export default LabelledField;
