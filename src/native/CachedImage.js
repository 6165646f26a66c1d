import {Image} from 'expo-image';

const CachedImage = ({uri, style, onError}) => (
  <Image
    accessible={false}
    cachePolicy="memory-disk"
    contentFit="contain"
    onError={onError}
    // Clears the previous image when a list reuses the view.
    recyclingKey={uri}
    source={{uri}}
    style={style}
  />
);

export default CachedImage;
