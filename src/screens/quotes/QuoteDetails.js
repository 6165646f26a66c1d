import {useNavigation} from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Package from 'lucide-react-native/icons/package';
import Phone from 'lucide-react-native/icons/phone';
import {StyleSheet, View} from 'react-native';
import Badge from '~components/Common/Badge';
import LinkRow from '~components/Common/LinkRow';
import RowGroup from '~components/Common/RowGroup';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {
  describeExpiry,
  describeQuoteStatus,
  getQuoteTitle,
} from '~domain/quotes';
import useCurrentLines from '~hooks/useCurrentLines';
import {spacing} from '~theme/metrics';
import QuoteLines from './QuoteLines';

const QuoteDetails = ({quote}) => {
  const navigation = useNavigation();
  const currentLines = useCurrentLines();
  const expiry = describeExpiry(quote);
  const {orderId} = quote;

  const copyToList = () =>
    currentLines.mutate(quote.lines, {
      onSuccess: lines =>
        navigation.navigate('SaveToList', {
          lines,
          suggestedName: getQuoteTitle(quote),
        }),
    });

  return (
    <>
      <RowGroup>
        <View style={styles.summary}>
          <Text role="heading" variant="cardTitle">
            {getQuoteTitle(quote)}
          </Text>
          <SplitRow>
            <Text
              variant="label"
              color={expiry.isUrgent ? 'warning' : 'textSecondary'}>
              {expiry.label}
            </Text>
            <Badge {...describeQuoteStatus(quote.status)} />
          </SplitRow>
        </View>
        {orderId && (
          <LinkRow
            icon={Package}
            title={`Order ${quote.orderNumber}`}
            subtitle="Placed from this quotation"
            onPress={() => navigation.navigate('Order', {orderId})}
          />
        )}
        {quote.status === 'expired' && (
          <LinkRow
            icon={Phone}
            title="Ask a branch to requote"
            subtitle="These prices no longer apply"
            onPress={() => navigation.navigate('Branches')}
          />
        )}
        {quote.lines.length > 0 && (
          <LinkRow
            icon={ListPlus}
            title={currentLines.isPending ? 'Getting prices…' : 'Copy to list'}
            subtitle="At your usual prices"
            disabled={currentLines.isPending}
            onPress={copyToList}
          />
        )}
      </RowGroup>
      <QuoteLines quote={quote} />
    </>
  );
};

const styles = StyleSheet.create({
  summary: {gap: spacing.tight, paddingVertical: spacing.gap},
});

export default QuoteDetails;
