import Trash2 from 'lucide-react-native/icons/trash-2';
import {StyleSheet, View} from 'react-native';
import Badge from '~components/Common/Badge';
import IconButton from '~components/Common/IconButton';
import QuantityStepper from '~components/Common/QuantityStepper';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {
  calculateLineTotal,
  formatMoney,
  formatPricePerUnit,
} from '~domain/money';
import {spacing} from '~theme/metrics';
import ProductImage from './ProductImage';

/**
 * An editable line of the cart or of a list. `leading` is a drag handle, and
 * `badge` is a Badge's props.
 */
const ProductLine = ({
  product,
  qty,
  badge,
  leading,
  disabled = false,
  onOpen,
  onChangeQuantity,
  onRemove,
}) => (
  <View style={styles.line}>
    <View style={styles.titleRow}>
      {leading}
      <Touchable
        aria-label={product.name}
        onPress={onOpen}
        style={styles.product}>
        <ProductImage url={product.imageUrl} size={48} />
        <View style={styles.name}>
          <Text variant="rowTitle">{product.name}</Text>
          <Text variant="caption" color="textSecondary">
            {product.code}
          </Text>
        </View>
      </Touchable>
      {onRemove && !disabled && (
        <IconButton
          label={`Remove ${product.name}`}
          icon={Trash2}
          variant="subtle"
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </View>
    {product.active ? (
      <SplitRow>
        <View>
          <Text weight="semibold">
            {formatMoney(calculateLineTotal(product.price, qty))}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatPricePerUnit(product.price, product.unit)}
          </Text>
        </View>
        <QuantityStepper
          value={qty}
          itemName={product.name}
          disabled={disabled}
          onChange={onChangeQuantity}
        />
      </SplitRow>
    ) : (
      <Badge label="No longer sold" tone="error" style={styles.badge} />
    )}
    {badge && <Badge {...badge} style={styles.badge} />}
  </View>
);

const styles = StyleSheet.create({
  line: {gap: spacing.small, paddingVertical: spacing.gap},
  titleRow: {alignItems: 'flex-start', flexDirection: 'row'},
  product: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.gap,
  },
  name: {flex: 1},
  remove: {marginRight: -spacing.small},
  badge: {alignSelf: 'flex-start'},
});

export default ProductLine;
