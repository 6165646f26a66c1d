import {View} from 'react-native';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {calculateSubtotal, compareAmounts, formatMoney} from '~domain/money';
import useAccount from '~hooks/useAccount';
import {useCartSelector} from '~hooks/useCart';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';

const CartSubtotal = () => {
  const subtotal = useCartSelector(cart => calculateSubtotal(cart.lines));
  const availableCredit = useAccount().data?.availableCredit;
  const isOverCredit =
    availableCredit && compareAmounts(subtotal, availableCredit) > 0;

  return (
    <View accessible>
      <SplitRow>
        <Text weight="medium" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          Subtotal{' '}
          <Text
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            estimate, ex VAT
          </Text>
        </Text>
        <Text
          variant="screenTitle"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {formatMoney(subtotal)}
        </Text>
      </SplitRow>
      {availableCredit && (
        <Text
          variant="caption"
          color={isOverCredit ? 'error' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {isOverCredit && 'Only '}
          {formatMoney(availableCredit)} credit available
        </Text>
      )}
    </View>
  );
};

export default CartSubtotal;
