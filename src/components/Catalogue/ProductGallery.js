import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Touchable from '~components/Common/Touchable';
import ProductImage from '~components/Product/ProductImage';
import useColors from '~hooks/useColors';
import {radius, sizes, spacing} from '~theme/metrics';

// Leaves the name and the price in view on a short phone.
const WINDOW_HEIGHT_FRACTION = 0.22;

/** One large picture and, if `urls` holds several, a thumbnail of each. */
const ProductGallery = ({urls}) => {
  const colors = useColors();
  const height = Math.round(
    useWindowDimensions().height * WINDOW_HEIGHT_FRACTION,
  );
  const [selectedUrl, setSelectedUrl] = useState(null);
  const visibleUrl = urls.includes(selectedUrl) ? selectedUrl : urls[0];
  return (
    <View style={[styles.gallery, {height}]}>
      <ProductImage
        url={visibleUrl}
        size={height}
        style={[styles.picture, {borderColor: colors.border}]}
      />
      {urls.length > 1 && (
        <ScrollView
          role="radiogroup"
          aria-label="Pictures"
          nestedScrollEnabled
          style={styles.thumbnails}
          contentContainerStyle={styles.thumbnailList}>
          {urls.map((url, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-label={`Picture ${index + 1} of ${urls.length}`}
              aria-checked={url === visibleUrl}
              onPress={() => setSelectedUrl(url)}
              style={[
                styles.thumbnail,
                {
                  borderColor:
                    colors[url === visibleUrl ? 'primary' : 'border'],
                },
              ]}>
              <ProductImage url={url} size={sizes.input} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  gallery: {flexDirection: 'row', gap: spacing.small},
  picture: {
    borderRadius: radius.card,
    borderWidth: 1,
    flex: 1,
    padding: spacing.small,
  },
  thumbnails: {flexGrow: 0},
  thumbnailList: {gap: spacing.small},
  thumbnail: {borderRadius: radius.card, borderWidth: 2},
});

export default ProductGallery;
