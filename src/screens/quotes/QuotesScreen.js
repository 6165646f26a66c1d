import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import QuoteCard from '~components/Billing/QuoteCard';
import Chip from '~components/Common/Chip';
import ChipBar from '~components/Common/ChipBar';
import EmptyView from '~components/Common/EmptyView';
import AccessGate from '~containers/layouts/AccessGate';
import QueryList from '~containers/layouts/QueryList';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {describeQuoteStatus, QUOTE_STATUSES} from '~domain/quotes';
import {useQuotes} from '~hooks/useQuotes';
import {spacing} from '~theme/metrics';

const QuotesScreen = ({navigation}) => {
  const [status, setStatus] = useState(null);
  const {query, items} = useQuotes(status);

  const openQuote = useCallback(
    quoteId => navigation.navigate('Quote', {quoteId}),
    [navigation],
  );

  const emptyView = status ? (
    <EmptyView
      icon={SearchX}
      title={`No ${status} quotations`}
      action={{label: 'Show all quotations', onPress: () => setStatus(null)}}
    />
  ) : (
    <EmptyView
      icon={FileText}
      title="No quotations yet"
      message="Ask your branch to price a job. Their quotation shows here, ready to accept."
      action={{
        label: 'Find a branch',
        onPress: () => navigation.navigate('Branches'),
      }}
    />
  );

  return (
    <ScreenLayout header={<ScreenHeader title="Quotations" />}>
      <AccessGate purpose="see your quotations">
        <View style={styles.filters}>
          <ChipBar>
            {[null, ...QUOTE_STATUSES].map(value => (
              <Chip
                key={value}
                label={value ? describeQuoteStatus(value).label : 'All'}
                isSelected={value === status}
                onPress={() => setStatus(value)}
              />
            ))}
          </ChipBar>
        </View>
        <QueryList
          query={query}
          items={items}
          empty={emptyView}
          renderItem={({item}) => <QuoteCard quote={item} onOpen={openQuote} />}
        />
      </AccessGate>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  filters: {paddingHorizontal: spacing.gutter, paddingTop: spacing.gap},
});

export default QuotesScreen;
