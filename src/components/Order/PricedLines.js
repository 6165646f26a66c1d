import {StyleSheet, View} from 'react-native';
import RowGroup from '~components/Common/RowGroup';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {formatMoney, formatPricePerUnit} from '~domain/money';
import {spacing} from '~theme/metrics';

const PricedLine = ({line, onOpenProduct}) => (
  <Touchable
    disabled={!line.productId}
    onPress={() => onOpenProduct(line.productId)}
    style={styles.section}>
    <Text variant="rowTitle">{line.name}</Text>
    <SplitRow>
      <Text variant="caption" color="textSecondary">
        {line.qty} × {formatPricePerUnit(line.unitPrice, line.unit)}
      </Text>
      <Text weight="medium">{formatMoney(line.lineTotal)}</Text>
    </SplitRow>
  </Touchable>
);

/**
 * The lines of an order, a quote or an invoice. `totals` are `{label, amount}`,
 * and the last is emphasised.
 */
const PricedLines = ({lines, totals, onOpenProduct}) => (
  <RowGroup>
    {lines.map((line, index) => (
      <PricedLine key={index} line={line} onOpenProduct={onOpenProduct} />
    ))}
    <View style={styles.section}>
      {totals.map(({label, amount}, index) => {
        const textProps =
          index === totals.length - 1
            ? {variant: 'cardTitle'}
            : {variant: 'caption', color: 'textSecondary'};
        return (
          <SplitRow key={label} accessible>
            <Text {...textProps}>{label}</Text>
            <Text {...textProps}>{formatMoney(amount)}</Text>
          </SplitRow>
        );
      })}
    </View>
  </RowGroup>
);

const styles = StyleSheet.create({
  section: {gap: spacing.tight, paddingVertical: spacing.gap},
});

export default PricedLines;
