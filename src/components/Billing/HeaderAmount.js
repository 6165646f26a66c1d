import {View} from 'react-native';
import Text from '~components/Common/Text';
import {formatMoney} from '~domain/money';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';

/** A document's main figure, for the navy header. */
const HeaderAmount = ({label, amount}) => (
  <View accessible>
    <Text
      variant="caption"
      color="onHeaderSecondary"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
      {label}
    </Text>
    <Text variant="result" color="onHeader">
      {formatMoney(amount)}
    </Text>
  </View>
);

export default HeaderAmount;
