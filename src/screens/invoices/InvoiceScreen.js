import {useNavigation} from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import HeaderAmount from '~components/Billing/HeaderAmount';
import LinkRow from '~components/Common/LinkRow';
import RowGroup from '~components/Common/RowGroup';
import Skeleton from '~components/Common/Skeleton';
import ValueRow from '~components/Common/ValueRow';
import PricedLines from '~components/Order/PricedLines';
import AccessGate from '~containers/layouts/AccessGate';
import QueryBoundary from '~containers/layouts/QueryBoundary';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ScrollContent from '~containers/layouts/ScrollContent';
import {describeInvoiceType, isCreditNote} from '~domain/billing';
import {useInvoice} from '~hooks/useInvoices';
import {formatDate} from '~utils/dates';

const InvoiceDetails = ({invoice}) => {
  const navigation = useNavigation();
  const {orderId, poRef} = invoice;
  return (
    <>
      <RowGroup>
        <ValueRow label="Date" value={formatDate(invoice.date)} />
        {!isCreditNote(invoice) && (
          <ValueRow label="Due" value={formatDate(invoice.dueDate)} />
        )}
        {Boolean(poRef) && <ValueRow label="PO reference" value={poRef} />}
        {orderId && (
          <LinkRow
            icon={Package}
            title={`Order ${invoice.orderNumber}`}
            onPress={() => navigation.navigate('Order', {orderId})}
          />
        )}
      </RowGroup>
      <PricedLines
        lines={invoice.lines}
        totals={[
          {label: 'Net', amount: invoice.net},
          {label: 'VAT', amount: invoice.vat},
          {label: 'Total', amount: invoice.gross},
        ]}
        onOpenProduct={productId => navigation.navigate('Product', {productId})}
      />
    </>
  );
};

const InvoiceScreen = ({route}) => {
  const query = useInvoice(route.params.invoiceId);
  const invoice = query.data;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={
            invoice
              ? `${describeInvoiceType(invoice)} ${invoice.number}`
              : 'Invoice'
          }>
          {invoice && (
            <HeaderAmount label="Total, inc VAT" amount={invoice.gross} />
          )}
        </ScreenHeader>
      }>
      <AccessGate purpose="see this invoice">
        <QueryBoundary query={query} skeleton={<Skeleton cardCount={3} />}>
          {() => (
            <ScrollContent query={query}>
              <InvoiceDetails invoice={invoice} />
            </ScrollContent>
          )}
        </QueryBoundary>
      </AccessGate>
    </ScreenLayout>
  );
};

export default InvoiceScreen;
