import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import {StyleSheet, View} from 'react-native';
import HeaderAmount from '~components/Billing/HeaderAmount';
import LedgerRow from '~components/Billing/LedgerRow';
import Button from '~components/Common/Button';
import EmptyView from '~components/Common/EmptyView';
import Heading from '~components/Common/Heading';
import Notice from '~components/Common/Notice';
import RowGroupItem from '~components/Common/RowGroupItem';
import Text from '~components/Common/Text';
import PricedLines from '~components/Order/PricedLines';
import AccessGate from '~containers/layouts/AccessGate';
import QueryList from '~containers/layouts/QueryList';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {
  describePeriod,
  describeTransaction,
  summarizeStatement,
} from '~domain/billing';
import {compareAmounts, formatMoney} from '~domain/money';
import useIsOnline from '~hooks/useIsOnline';
import {useStatement, useStatementShare} from '~hooks/useStatement';
import {spacing} from '~theme/metrics';
import {formatDate} from '~utils/dates';

const describeClosingBalance = ({closing, periodEnd}) =>
  `${compareAmounts(closing, 0) < 0 ? 'In credit' : 'Balance'} on ${formatDate(periodEnd)}`;

const StatementSummary = ({statement}) => (
  <View style={styles.summary}>
    <PricedLines lines={[]} totals={summarizeStatement(statement)} />
    <Heading>Transactions</Heading>
  </View>
);

const ShareFooter = ({statement}) => {
  const isOnline = useIsOnline();
  const {sharePdf, isSharing, errorMessage} = useStatementShare(statement);
  return (
    <>
      {Boolean(errorMessage) && <Notice message={errorMessage} />}
      <Button
        label="Share PDF"
        icon={Share}
        disabled={!isOnline}
        isBusy={isSharing}
        onPress={sharePdf}
      />
    </>
  );
};

const StatementScreen = ({navigation}) => {
  const query = useStatement();
  const statement = query.data;
  const transactions = statement?.transactions ?? [];

  const renderTransaction = ({item, index}) => {
    const {invoiceId} = item;
    const openInvoice = () => navigation.navigate('Invoice', {invoiceId});
    return (
      <RowGroupItem
        isFirst={index === 0}
        isLast={index === transactions.length - 1}>
        <LedgerRow
          title={`${describeTransaction(item)} ${item.ref}`}
          poRef={item.poRef}
          amount={item.amount}
          date={formatDate(item.date)}
          note={`Balance ${formatMoney(item.balance)}`}
          onPress={invoiceId ? openInvoice : undefined}
        />
      </RowGroupItem>
    );
  };

  const emptyView = statement ? (
    <Text color="textSecondary">No transactions in this period.</Text>
  ) : (
    <EmptyView
      icon={ScrollText}
      title="No statement yet"
      message="Your first statement shows here after the end of the month."
      action={{
        label: 'See your invoices',
        onPress: () => navigation.navigate('Invoices'),
      }}
    />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Statement"
          subtitle={statement && describePeriod(statement)}>
          {statement && (
            <HeaderAmount
              label={describeClosingBalance(statement)}
              amount={statement.closing}
            />
          )}
        </ScreenHeader>
      }
      footer={statement && <ShareFooter statement={statement} />}>
      <AccessGate purpose="see your statement">
        <QueryList
          query={query}
          items={transactions}
          header={statement && <StatementSummary statement={statement} />}
          empty={emptyView}
          contentContainerStyle={styles.content}
          renderItem={renderTransaction}
        />
      </AccessGate>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.gutter},
  summary: {gap: spacing.gap, marginBottom: spacing.small},
});

export default StatementScreen;
