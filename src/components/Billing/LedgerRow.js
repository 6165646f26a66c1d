import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import Icon from '~components/Common/Icon';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {compareAmounts, formatMoney} from '~domain/money';
import {sizes, spacing} from '~theme/metrics';

const Caption = props => (
  <Text
    variant="caption"
    color="textSecondary"
    style={styles.text}
    {...props}
  />
);

/**
 * An invoice or a statement's transaction. `date` goes under the title, and
 * `note` under the amount. With `onPress` it is a button.
 */
const LedgerRow = ({title, poRef, amount, date, note, onPress}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <SplitRow>
          <Text variant="rowTitle" style={styles.text}>
            {title}
          </Text>
          <Text
            weight="semibold"
            color={compareAmounts(amount, 0) < 0 ? 'success' : 'text'}>
            {formatMoney(amount)}
          </Text>
        </SplitRow>
        {Boolean(poRef) && <Caption color="text">PO {poRef}</Caption>}
        <SplitRow style={styles.captions}>
          <Caption>{date}</Caption>
          {Boolean(note) && <Caption>{note}</Caption>}
        </SplitRow>
      </View>
      <View style={styles.chevron}>
        {onPress && <Icon glyph={ChevronRight} color="textSecondary" />}
      </View>
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.tight,
    paddingVertical: spacing.gap,
  },
  content: {flex: 1, gap: 2},
  text: {flexShrink: 1},
  captions: {rowGap: 2},
  // Reserved in every row, so that the amounts line up.
  chevron: {marginRight: -spacing.tight, width: sizes.icon},
});

export default LedgerRow;
