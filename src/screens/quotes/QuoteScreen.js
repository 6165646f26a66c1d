import HeaderAmount from '~components/Billing/HeaderAmount';
import Skeleton from '~components/Common/Skeleton';
import AccessGate from '~containers/layouts/AccessGate';
import QueryBoundary from '~containers/layouts/QueryBoundary';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ScrollContent from '~containers/layouts/ScrollContent';
import {useQuote} from '~hooks/useQuotes';
import QuoteActions from './QuoteActions';
import QuoteDetails from './QuoteDetails';

// An expired quote keeps its actions, disabled.
const STATUSES_WITH_ACTIONS = ['open', 'expired'];

const QuoteScreen = ({route}) => {
  const query = useQuote(route.params.quoteId);
  const quote = query.data;

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={quote ? `Quotation ${quote.number}` : 'Quotation'}>
          {quote && <HeaderAmount label="Total, ex VAT" amount={quote.total} />}
        </ScreenHeader>
      }
      footer={
        STATUSES_WITH_ACTIONS.includes(quote?.status) && (
          <QuoteActions quote={quote} />
        )
      }>
      <AccessGate purpose="see this quotation">
        <QueryBoundary query={query} skeleton={<Skeleton cardCount={3} />}>
          {() => (
            <ScrollContent query={query}>
              <QuoteDetails quote={quote} />
            </ScrollContent>
          )}
        </QueryBoundary>
      </AccessGate>
    </ScreenLayout>
  );
};

export default QuoteScreen;
