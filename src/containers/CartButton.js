import {useNavigation} from '@react-navigation/native';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import {StyleSheet, View} from 'react-native';
import IconButton from '~components/Common/IconButton';
import Text from '~components/Common/Text';
import {useCartSelector} from '~hooks/useCart';
import useColors from '~hooks/useColors';
import {radius} from '~theme/metrics';
import formatCount from '~utils/formatCount';

const CartButton = () => {
  const navigation = useNavigation();
  const colors = useColors();
  const lineCount = useCartSelector(cart => cart.lines.length);
  return (
    <IconButton
      label={`Current order, ${formatCount(lineCount, 'line')}`}
      icon={ShoppingCart}
      variant="header"
      onPress={() => navigation.navigate('Cart', {}, {pop: true})}>
      {lineCount > 0 && (
        <View style={[styles.badge, {backgroundColor: colors.accent}]}>
          <Text variant="badge" color="onAccent" maxFontSizeMultiplier={1}>
            {lineCount}
          </Text>
        </View>
      )}
    </IconButton>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radius.pill,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    position: 'absolute',
    right: -5,
    top: -5,
  },
});

export default CartButton;
