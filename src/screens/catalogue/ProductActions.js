import {useNavigation} from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import Button from '~components/Common/Button';
import IconButton from '~components/Common/IconButton';
import QuantityStepper from '~components/Common/QuantityStepper';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {
  calculateLineTotal,
  formatMoney,
  formatPricePerUnit,
} from '~domain/money';
import useAddToOrder from '~hooks/useAddToOrder';
import {useCartLine} from '~hooks/useCart';
import {spacing} from '~theme/metrics';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';

const ProductActions = ({product}) => {
  const navigation = useNavigation();
  const addToOrder = useAddToOrder();
  const cartLine = useCartLine(product.id);
  const [qty, setQty] = useState(1);
  const lines = [{product, qty}];
  const unitPrice = formatPricePerUnit(product.price, product.unit);
  const total = formatMoney(calculateLineTotal(product.price, qty));

  return (
    <>
      <SplitRow>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {qty === 1 ? unitPrice : `${qty} × ${unitPrice} = ${total}`}
        </Text>
        {cartLine && (
          <Text
            variant="label"
            color="success"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {`${cartLine.qty} in your order`}
          </Text>
        )}
      </SplitRow>
      <View style={styles.controls}>
        <QuantityStepper value={qty} onChange={setQty} />
        <IconButton
          label="Add to list"
          icon={ListPlus}
          variant="outline"
          onPress={() => navigation.navigate('SaveToList', {lines})}
          style={styles.listButton}
        />
        <Button
          label="Add to order"
          onPress={() => {
            Keyboard.dismiss();
            addToOrder(lines);
          }}
          style={styles.orderButton}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    justifyContent: 'space-between',
  },
  listButton: {height: 46, width: 50},
  orderButton: {flexGrow: 1},
});

export default ProductActions;
