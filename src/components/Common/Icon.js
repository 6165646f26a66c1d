import {memo} from 'react';
import {View} from 'react-native';
import useColors from '~hooks/useColors';
import {sizes} from '~theme/metrics';

/** A decorative Lucide icon; `color` is a key of the palette. */
const Icon = ({glyph: Glyph, color = 'text', size = sizes.icon, ...props}) => {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} {...props} />
    </View>
  );
};

export default memo(Icon);
