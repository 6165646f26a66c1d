import {StyleSheet, View} from 'react-native';
import useColors from '~hooks/useColors';
import {radius, spacing} from '~theme/metrics';
import Divider from './Divider';

/** One row of a virtualised list, drawn as a slice of a RowGroup. */
const RowGroupItem = ({isFirst, isLast, style, children}) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        {backgroundColor: colors.surface, borderColor: colors.border},
        style,
      ]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  item: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: spacing.gap + 2,
  },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: 1,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderBottomWidth: 1,
  },
});

export default RowGroupItem;
