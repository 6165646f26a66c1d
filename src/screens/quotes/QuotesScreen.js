import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useState} from 'react';
import QuoteCard from '~components/Billing/QuoteCard';
import EmptyView from '~components/Common/EmptyView';
import StatusFilter from '~components/Common/StatusFilter';
import AccessGate from '~containers/layouts/AccessGate';
import QueryList from '~containers/layouts/QueryList';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {describeQuoteStatus, QUOTE_STATUSES} from '~domain/quotes';
import {useQuotes} from '~hooks/useQuotes';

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
        <StatusFilter
          statuses={QUOTE_STATUSES}
          describeStatus={describeQuoteStatus}
          value={status}
          onChange={setStatus}
        />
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

export default QuotesScreen;
