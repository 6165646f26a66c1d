import {StyleSheet, View} from 'react-native';
import HeaderAmount from '~components/Billing/HeaderAmount';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {compareAmounts, formatMoney} from '~domain/money';
import useColors from '~hooks/useColors';
import {radius, spacing} from '~theme/metrics';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';

/** Returns the share of the limit in use, from 0 to 100, for the bar only. */
const getUsedPercent = ({availableCredit, creditLimit}) =>
  compareAmounts(availableCredit, 0) <= 0
    ? 100
    : Math.max(0, 100 - (100 * availableCredit) / creditLimit);

const Caption = props => (
  <Text
    variant="caption"
    color="onHeaderSecondary"
    maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
    {...props}
  />
);

/** The account's balance and credit, for the navy header. */
const CreditSummary = ({account}) => {
  const colors = useColors();
  return (
    <View style={styles.summary}>
      <HeaderAmount
        label={
          compareAmounts(account.balance, 0) < 0
            ? 'Balance, in credit'
            : 'Balance'
        }
        amount={account.balance}
      />
      <View style={[styles.track, {backgroundColor: colors.headerTrack}]}>
        <View
          style={[
            styles.track,
            {
              backgroundColor: colors.accent,
              width: `${getUsedPercent(account)}%`,
            },
          ]}
        />
      </View>
      <SplitRow style={styles.figures}>
        <Caption>
          <Caption weight="semibold" color="onHeader">
            {formatMoney(account.availableCredit)}
          </Caption>{' '}
          available
        </Caption>
        <Caption>{formatMoney(account.creditLimit)} credit limit</Caption>
      </SplitRow>
      <SplitRow style={styles.row}>
        {compareAmounts(account.heldByOrders, 0) > 0 && (
          <Caption>
            {formatMoney(account.heldByOrders)} held by open orders
          </Caption>
        )}
        {compareAmounts(account.overdue, 0) <= 0 && (
          <Caption>Nothing overdue</Caption>
        )}
      </SplitRow>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: 2},
  track: {borderRadius: radius.pill, height: 8},
  row: {rowGap: 2},
  figures: {marginTop: spacing.tight, rowGap: 2},
});

export default CreditSummary;
