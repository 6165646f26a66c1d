import {StyleSheet, View} from 'react-native';
import Text from '~components/Common/Text';
import ProductImage from '~components/Product/ProductImage';
import {spacing} from '~theme/metrics';

/** A line whose product has not reached the device. `leading` is a drag handle. */
const MissingProductLine = ({qty, leading}) => (
  <View style={styles.line}>
    {leading}
    <ProductImage url={null} size={48} />
    <View style={styles.text}>
      <Text variant="rowTitle">Waiting for product details</Text>
      <Text variant="caption" color="textSecondary">
        Quantity {qty} · needs a connection
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingVertical: spacing.gap,
  },
  text: {flex: 1, marginLeft: spacing.gap},
});

export default MissingProductLine;
