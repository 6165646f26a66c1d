import Download from 'lucide-react-native/icons/download';
import ReceiptPoundSterling from 'lucide-react-native/icons/receipt-pound-sterling';
import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import LedgerRow from '~components/Billing/LedgerRow';
import EmptyView from '~components/Common/EmptyView';
import IconButton from '~components/Common/IconButton';
import RowGroupItem from '~components/Common/RowGroupItem';
import SearchField from '~components/Common/SearchField';
import Text from '~components/Common/Text';
import AccessGate from '~containers/layouts/AccessGate';
import QueryList from '~containers/layouts/QueryList';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {groupInvoicesByMonth, isCreditNote} from '~domain/billing';
import {useInvoices} from '~hooks/useInvoices';
import useSearchText from '~hooks/useSearchText';
import {spacing} from '~theme/metrics';
import {formatDate} from '~utils/dates';

const InvoiceRow = ({invoice, month, isFirst, isLast, onPress}) => (
  <>
    {isFirst && (
      <Text role="heading" variant="cardTitle" style={styles.month}>
        {month}
      </Text>
    )}
    <RowGroupItem
      isFirst={isFirst}
      isLast={isLast}
      style={isLast && styles.lastInMonth}>
      <LedgerRow
        title={invoice.number}
        poRef={invoice.poRef}
        amount={invoice.gross}
        date={formatDate(invoice.date)}
        note={
          isCreditNote(invoice)
            ? 'Credit note'
            : `Due ${formatDate(invoice.dueDate)}`
        }
        onPress={onPress}
      />
    </RowGroupItem>
  </>
);

const InvoicesScreen = ({navigation}) => {
  const {searchText, setSearchText, search} = useSearchText();
  const {query, items} = useInvoices(search);
  const rows = useMemo(() => groupInvoicesByMonth(items), [items]);

  const emptyView = search ? (
    <EmptyView
      icon={SearchX}
      title="No invoices match"
      message="Try another invoice number or PO reference."
      action={{label: 'Show all invoices', onPress: () => setSearchText('')}}
    />
  ) : (
    <EmptyView
      icon={ReceiptPoundSterling}
      title="No invoices yet"
      message="Invoices and credit notes show here once your branch has raised them."
      action={{
        label: 'See your orders',
        onPress: () => navigation.navigate('Orders'),
      }}
    />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Invoices"
          subtitle="Amounts include VAT"
          actions={
            <IconButton
              label="Export invoices"
              icon={Download}
              variant="header"
              onPress={() => navigation.navigate('Exports')}
            />
          }>
          <SearchField
            label="Search invoice number or PO"
            value={searchText}
            onChangeText={setSearchText}
          />
        </ScreenHeader>
      }>
      <AccessGate purpose="see your invoices">
        <QueryList
          query={query}
          items={rows}
          empty={emptyView}
          keyExtractor={({invoice}) => invoice.id}
          contentContainerStyle={styles.content}
          renderItem={({item}) => (
            <InvoiceRow
              {...item}
              onPress={() =>
                navigation.navigate('Invoice', {invoiceId: item.invoice.id})
              }
            />
          )}
        />
      </AccessGate>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.gutter},
  month: {marginBottom: spacing.small},
  lastInMonth: {marginBottom: spacing.gutter},
});

export default InvoicesScreen;
