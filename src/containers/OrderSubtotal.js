import {StyleSheet, View} from 'react-native';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {compareAmounts, formatMoney} from '~domain/money';
import useAccount from '~hooks/useAccount';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';

const FooterText = props => (
  <Text maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} {...props} />
);

/**
 * The `amount` that is about to be ordered, against the available credit.
 * `destination` says where the order goes.
 */
const OrderSubtotal = ({label, qualifier, amount, destination}) => {
  const availableCredit = useAccount().data?.availableCredit;
  const isOverCredit =
    availableCredit && compareAmounts(amount, availableCredit) > 0;

  return (
    <View accessible>
      <SplitRow>
        <FooterText weight="medium">
          {label}{' '}
          <FooterText variant="label" color="textSecondary">
            {qualifier}
          </FooterText>
        </FooterText>
        <FooterText variant="screenTitle">{formatMoney(amount)}</FooterText>
      </SplitRow>
      <SplitRow style={styles.captions}>
        {availableCredit && (
          <FooterText
            variant="caption"
            color={isOverCredit ? 'error' : 'textSecondary'}>
            {isOverCredit && 'Only '}
            {formatMoney(availableCredit)} credit available
          </FooterText>
        )}
        {Boolean(destination) && (
          <FooterText variant="caption" weight="medium">
            {destination}
          </FooterText>
        )}
      </SplitRow>
    </View>
  );
};

const styles = StyleSheet.create({
  captions: {rowGap: 0},
});

export default OrderSubtotal;
