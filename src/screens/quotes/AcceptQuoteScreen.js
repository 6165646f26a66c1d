import Check from 'lucide-react-native/icons/check';
import FileX from 'lucide-react-native/icons/file-x';
import Button from '~components/Common/Button';
import EmptyView from '~components/Common/EmptyView';
import Heading from '~components/Common/Heading';
import Notice from '~components/Common/Notice';
import OfflineActionNotice from '~components/Common/OfflineActionNotice';
import FulfilmentForm from '~containers/FulfilmentForm';
import AccessGate from '~containers/layouts/AccessGate';
import QueryBoundary from '~containers/layouts/QueryBoundary';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ScrollContent from '~containers/layouts/ScrollContent';
import OrderSubtotal from '~containers/OrderSubtotal';
import {formatMoney} from '~domain/money';
import useIsOnline from '~hooks/useIsOnline';
import useQuoteAcceptance from '~hooks/useQuoteAcceptance';
import {useQuote} from '~hooks/useQuotes';
import formatCount from '~utils/formatCount';
import QuoteLines from './QuoteLines';

const AcceptanceFooter = ({quote, acceptance}) => {
  const isOnline = useIsOnline();
  const {failureMessage, isSubmitting, submitForm} = acceptance;
  return (
    <>
      <OrderSubtotal label="Quoted" qualifier="ex VAT" amount={quote.total} />
      {Boolean(failureMessage) && <Notice message={failureMessage} />}
      {!isOnline && <OfflineActionNotice />}
      <Button
        label="Accept and order"
        disabled={!isOnline}
        isBusy={isSubmitting}
        onPress={() => submitForm(quote.total)}
      />
    </>
  );
};

/** The quote closed while the form was open, perhaps after a lost response. */
const ClosedQuoteView = ({quote, onBack}) => {
  const action = {label: 'Back to the quotation', onPress: onBack};
  return quote.orderNumber ? (
    <EmptyView
      icon={Check}
      tone="success"
      title="Quotation accepted"
      message={`It is now order ${quote.orderNumber}.`}
      action={action}
    />
  ) : (
    <EmptyView
      icon={FileX}
      title="This quotation is no longer open"
      message="Nothing was ordered from here. Ask your branch for a new one."
      action={action}
    />
  );
};

const AcceptQuoteScreen = ({navigation, route}) => {
  const {quoteId, viewedTotal} = route.params;
  const query = useQuote(quoteId);
  const acceptance = useQuoteAcceptance(quoteId);
  const quote = query.data;
  const isOpen = quote?.status === 'open';

  const renderForm = () => (
    <ScrollContent>
      {quote.total !== viewedTotal && (
        <Notice
          tone="warning"
          message={`The total has changed from ${formatMoney(viewedTotal)} to ${formatMoney(quote.total)}.`}
        />
      )}
      <FulfilmentForm
        form={acceptance.form}
        errors={acceptance.errors}
        lines={quote.lines}
        disabled={acceptance.isSubmitting}
        onChange={acceptance.changeForm}
      />
      <Heading>You're ordering</Heading>
      <QuoteLines quote={quote} />
    </ScrollContent>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Accept quotation"
          subtitle={
            quote &&
            `${quote.number} · ${formatCount(quote.lines.length, 'line')}`
          }
          hasCartButton={false}
        />
      }
      footer={
        isOpen && <AcceptanceFooter quote={quote} acceptance={acceptance} />
      }>
      <AccessGate purpose="accept this quotation">
        <QueryBoundary query={query}>
          {() =>
            isOpen ? (
              renderForm()
            ) : (
              <ClosedQuoteView
                quote={quote}
                onBack={() => navigation.goBack()}
              />
            )
          }
        </QueryBoundary>
      </AccessGate>
    </ScreenLayout>
  );
};

export default AcceptQuoteScreen;
