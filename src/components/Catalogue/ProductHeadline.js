import {StyleSheet, View} from 'react-native';
import Badge from '~components/Common/Badge';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {compareAmounts, formatUnit, formatUnitPrice} from '~domain/money';
import {spacing} from '~theme/metrics';

const getPriceBadge = ({price, listPrice}, isLinked) => {
  if (!isLinked) {
    return {label: 'List price', tone: 'neutral'};
  }
  const isDiscounted = listPrice && compareAmounts(price, listPrice) < 0;
  return {
    label: isDiscounted
      ? `Your price · list ${formatUnitPrice(listPrice)}`
      : 'Your price',
    tone: 'info',
  };
};

/** The brand, code, name and price. `isLinked` users see their account price. */
const ProductHeadline = ({product, isLinked}) => (
  <View style={styles.headline}>
    <Text variant="caption" color="textSecondary">
      {[product.brand, product.code].filter(Boolean).join(' · ')}
    </Text>
    <Text role="heading" variant="screenTitle">
      {product.name}
    </Text>
    {product.active && (
      <SplitRow style={styles.priceRow}>
        <View accessible style={styles.price}>
          <Text variant="tabTitle">{formatUnitPrice(product.price)}</Text>
          <Text variant="caption" color="textSecondary">
            {`${formatUnit(product.unit)}, ex VAT`}
          </Text>
        </View>
        <Badge {...getPriceBadge(product, isLinked)} />
      </SplitRow>
    )}
  </View>
);

const styles = StyleSheet.create({
  headline: {gap: 2},
  priceRow: {marginTop: spacing.small},
  price: {
    alignItems: 'baseline',
    columnGap: 6,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
});

export default ProductHeadline;
