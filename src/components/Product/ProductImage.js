import Package from 'lucide-react-native/icons/package';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Icon from '~components/Common/Icon';
import useAdapters from '~hooks/useAdapters';
import useColors from '~hooks/useColors';
import {radius} from '~theme/metrics';

/** `url` is absolute, a path on the API's host, or null. */
const ProductImage = ({url, size = 56, style}) => {
  const {Image, config} = useAdapters();
  const colors = useColors();
  const [failedUrl, setFailedUrl] = useState(null);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {backgroundColor: colors.imageBackground, height: size, width: size},
        style,
      ]}>
      {url && url !== failedUrl ? (
        <Image
          uri={url.startsWith('/') ? config.apiUrl + url : url}
          style={styles.image}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <Icon
          glyph={Package}
          color="onImageBackground"
          size={size * 0.45}
          strokeWidth={1.5}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: radius.control,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  image: {height: '90%', width: '90%'},
});

export default ProductImage;
