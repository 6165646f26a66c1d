import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import {StyleSheet} from 'react-native';
import Badge from '~components/Common/Badge';
import Card from '~components/Common/Card';
import LinkRow from '~components/Common/LinkRow';
import RowGroup from '~components/Common/RowGroup';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import ValueRow from '~components/Common/ValueRow';
import OrderTimeline from '~components/Order/OrderTimeline';
import PricedLines from '~components/Order/PricedLines';
import {describeFulfilment, describeOrderStatus} from '~domain/orderStatus';
import useCurrentLines from '~hooks/useCurrentLines';

const getTotals = ({subtotal, vat, total}) =>
  vat === null
    ? [{label: 'Total, ex VAT', amount: total}]
    : [
        {label: 'Subtotal', amount: subtotal},
        {label: 'VAT', amount: vat},
        {label: 'Total', amount: total},
      ];

const OrderDetails = ({order}) => {
  const navigation = useNavigation();
  const currentLines = useCurrentLines();
  const {deliveryAddress, notes, poRef, sourceQuoteId, storeId} = order;

  const saveAsList = () =>
    currentLines.mutate(order.lines, {
      onSuccess: lines =>
        navigation.navigate('SaveToList', {
          lines,
          suggestedName: poRef || `Order ${order.number}`,
        }),
    });

  return (
    <>
      <Card>
        <SplitRow>
          <Text role="heading" variant="cardTitle" style={styles.title}>
            {describeFulfilment(order)}
          </Text>
          <Badge {...describeOrderStatus(order.status)} />
        </SplitRow>
        {Boolean(poRef) && (
          <Text variant="caption" color="textSecondary">
            PO {poRef}
          </Text>
        )}
        <OrderTimeline order={order} />
      </Card>
      <PricedLines
        lines={order.lines}
        totals={getTotals(order)}
        onOpenProduct={productId => navigation.navigate('Product', {productId})}
      />
      <RowGroup>
        {deliveryAddress && (
          <ValueRow
            label="Deliver to"
            value={`${deliveryAddress.address}\n${deliveryAddress.postcode}\n${deliveryAddress.contactPhone}`}
          />
        )}
        {Boolean(notes) && <ValueRow label="Notes" value={notes} />}
        {storeId && (
          <LinkRow
            icon={MapPin}
            title={order.storeName}
            subtitle="Hours, phone and directions"
            onPress={() => navigation.navigate('Branch', {storeId})}
          />
        )}
        {sourceQuoteId && (
          <LinkRow
            icon={FileText}
            title="View quotation"
            onPress={() =>
              navigation.navigate('Quote', {quoteId: sourceQuoteId})
            }
          />
        )}
        <LinkRow
          icon={ListPlus}
          title={currentLines.isPending ? 'Getting prices…' : 'Save as a list'}
          disabled={currentLines.isPending}
          onPress={saveAsList}
        />
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  title: {flexShrink: 1},
});

export default OrderDetails;
