import {StyleSheet, View} from 'react-native';
import Text from '~components/Common/Text';
import ProductImage from '~components/Product/ProductImage';
import useColors from '~hooks/useColors';
import {radius, sizes, spacing} from '~theme/metrics';

// With the tile for the rest, four fit a 320-point screen.
const MAX_THUMBNAILS = 4;

/** Pictures of the first `{product}` lines, and how many of `lineCount` remain. */
const ProductThumbnails = ({lines, lineCount}) => {
  const colors = useColors();
  const visibleLines = lines.slice(0, MAX_THUMBNAILS);
  const otherCount = lineCount - visibleLines.length;
  return (
    <View aria-hidden style={styles.row}>
      {visibleLines.map(({product}, index) => (
        <ProductImage
          key={index}
          url={product.imageUrl}
          size={sizes.touchTarget}
        />
      ))}
      {otherCount > 0 && (
        <View style={[styles.tile, {backgroundColor: colors.surfaceMuted}]}>
          <Text variant="badge" color="textSecondary" maxFontSizeMultiplier={1}>
            +{otherCount}
          </Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.small},
  tile: {
    alignItems: 'center',
    borderRadius: radius.control,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});

export default ProductThumbnails;
