import Text from '~components/Common/Text';
import {formatMoney} from '~domain/money';

/** The total on an order's or a quote's card, with its VAT basis. */
const CardAmount = ({amount, includesVat = false}) => (
  <Text weight="semibold">
    {formatMoney(amount)}{' '}
    <Text variant="caption" color="textSecondary">
      {includesVat ? 'inc VAT' : 'ex VAT'}
    </Text>
  </Text>
);

export default CardAmount;
