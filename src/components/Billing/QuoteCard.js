import Clock from 'lucide-react-native/icons/clock';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Badge from '~components/Common/Badge';
import Card from '~components/Common/Card';
import Icon from '~components/Common/Icon';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {describeExpiry, describeQuoteStatus} from '~domain/quotes';
import {spacing} from '~theme/metrics';
import formatCount from '~utils/formatCount';
import CardAmount from './CardAmount';

const QuoteCard = ({quote, onOpen}) => {
  const expiry = describeExpiry(quote);
  const expiryColor = expiry.isUrgent ? 'warning' : 'textSecondary';
  return (
    <Card onPress={() => onOpen(quote.id)} style={styles.card}>
      <SplitRow>
        <Text variant="cardTitle" style={styles.text}>
          {quote.number}
        </Text>
        <Badge {...describeQuoteStatus(quote.status)} />
      </SplitRow>
      <Text variant="rowTitle" weight="regular">
        {quote.title || formatCount(quote.lineCount, 'line')}
      </Text>
      <SplitRow>
        <View style={styles.expiry}>
          {expiry.isUrgent && <Icon glyph={Clock} color="warning" size={16} />}
          <Text
            variant={expiry.isUrgent ? 'label' : 'caption'}
            color={expiryColor}
            style={styles.text}>
            {expiry.label}
          </Text>
        </View>
        <CardAmount amount={quote.total} />
      </SplitRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.tight},
  text: {flexShrink: 1},
  expiry: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.tight,
  },
});

export default memo(QuoteCard);
