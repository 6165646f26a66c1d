import {StyleSheet, View} from 'react-native';
import useColors from '~hooks/useColors';
import {getToneFill} from '~theme/colors';
import {radius, sizes} from '~theme/metrics';
import Icon from './Icon';

const IconTile = ({icon, tone = 'neutral'}) => {
  const fill = getToneFill(useColors(), tone);
  return (
    <View style={[styles.tile, {backgroundColor: fill}]}>
      <Icon glyph={icon} color={tone === 'neutral' ? 'text' : tone} size={22} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: radius.control,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});

export default IconTile;
