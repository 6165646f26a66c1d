import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Badge from '~components/Common/Badge';
import Card from '~components/Common/Card';
import IconButton from '~components/Common/IconButton';
import Text from '~components/Common/Text';
import {formatUnit, formatUnitPrice} from '~domain/money';
import {getStockBadge} from '~domain/stock';
import {sizes, spacing} from '~theme/metrics';
import ProductImage from './ProductImage';

/**
 * A search result. With `onAdd` it has a button whose name ends in
 * `destinationName`. Both callbacks receive the product.
 */
const ProductRow = ({product, destinationName, onOpen, onAdd}) => {
  const stockBadge = getStockBadge(product.stockQty);
  const price = formatUnitPrice(product.price);
  const unit = formatUnit(product.unit);
  const accessibleName = [product.name, product.code, stockBadge?.label]
    .filter(Boolean)
    .join(', ');
  return (
    <View>
      <Card
        aria-label={`${accessibleName}, ${price} ${unit}`}
        onPress={() => onOpen(product)}
        style={styles.card}>
        <ProductImage url={product.imageUrl} size={68} />
        <View style={styles.text}>
          <Text variant="rowTitle">{product.name}</Text>
          <View style={[styles.facts, onAdd && styles.besideButton]}>
            <View style={styles.codeRow}>
              <Text variant="caption" color="textSecondary" style={styles.code}>
                {product.code}
              </Text>
              {stockBadge && <Badge {...stockBadge} />}
            </View>
            <View style={styles.priceRow}>
              <Text variant="cardTitle" weight="bold">
                {price}
              </Text>
              <Text variant="caption" color="textSecondary">
                {unit}
              </Text>
            </View>
          </View>
        </View>
      </Card>
      {onAdd && (
        <IconButton
          label={`Add ${product.name} to ${destinationName}`}
          icon={Plus}
          variant="accent"
          hitSlop={spacing.small}
          onPress={() => onAdd(product)}
          style={styles.addButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.gap,
    padding: spacing.gap,
  },
  text: {flex: 1, gap: spacing.tight},
  facts: {gap: 2, justifyContent: 'flex-end', minHeight: sizes.touchTarget},
  besideButton: {paddingRight: sizes.touchTarget + spacing.tight},
  codeRow: {
    alignItems: 'center',
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  code: {flexShrink: 1},
  priceRow: {
    alignItems: 'baseline',
    columnGap: spacing.tight,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  // A sibling of the card and not its child, because controls must not nest.
  addButton: {bottom: spacing.gap, position: 'absolute', right: spacing.gap},
});

export default memo(ProductRow);
