import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptPoundSterling from 'lucide-react-native/icons/receipt-pound-sterling';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Badge from '~components/Common/Badge';
import LinkRow from '~components/Common/LinkRow';
import RowGroup from '~components/Common/RowGroup';
import {describePeriod} from '~domain/billing';
import {useQuotes} from '~hooks/useQuotes';
import {useStatement} from '~hooks/useStatement';

/** The Account tab's Quotations row, for a RowGroup. */
export const QuotesLink = () => {
  const navigation = useNavigation();
  const openCount = useQuotes().query.data?.pages[0].openCount;
  return (
    <LinkRow
      icon={FileText}
      title="Quotations"
      accessory={
        openCount > 0 && <Badge tone="info" label={`${openCount} open`} />
      }
      onPress={() => navigation.navigate('Quotes')}
    />
  );
};

/** The Account tab's Invoices, Statement and Exports rows. */
export const BillingLinks = () => {
  const navigation = useNavigation();
  const statement = useStatement().data;
  return (
    <RowGroup>
      <LinkRow
        icon={ReceiptPoundSterling}
        title="Invoices"
        subtitle="And credit notes"
        onPress={() => navigation.navigate('Invoices')}
      />
      <LinkRow
        icon={ScrollText}
        title="Statement"
        subtitle={statement && describePeriod(statement)}
        onPress={() => navigation.navigate('Statement')}
      />
      <LinkRow
        icon={Download}
        title="Exports"
        subtitle="For your accounts package"
        onPress={() => navigation.navigate('Exports')}
      />
    </RowGroup>
  );
};
