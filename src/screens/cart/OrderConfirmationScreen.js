import Check from 'lucide-react-native/icons/check';
import {StyleSheet} from 'react-native';
import Button from '~components/Common/Button';
import EmptyView from '~components/Common/EmptyView';
import RowGroup from '~components/Common/RowGroup';
import ValueRow from '~components/Common/ValueRow';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {formatMoney} from '~domain/money';
import {spacing} from '~theme/metrics';

const OrderConfirmationScreen = ({navigation, route}) => {
  const {order} = route.params;
  const isCollection = order.fulfilment === 'collection';

  const openOrder = () =>
    navigation.popTo('Home', {
      screen: 'AccountTab',
      params: {screen: 'Order', params: {orderId: order.id}, initial: false},
    });

  return (
    <ScreenLayout
      header={<ScreenHeader title="Order submitted" hasCartButton={false} />}
      footer={
        <>
          <Button label="Done" onPress={() => navigation.popToTop()} />
          <Button label="Track order" variant="outline" onPress={openOrder} />
        </>
      }>
      <EmptyView
        icon={Check}
        tone="success"
        title={`Order ${order.number}`}
        message={
          isCollection
            ? "We'll email you when it's ready to collect."
            : "We'll email you when it's on its way."
        }>
        <RowGroup style={styles.summary}>
          <ValueRow
            label={isCollection ? 'Collect from' : 'Deliver to'}
            value={
              isCollection ? order.storeName : order.deliveryAddress.postcode
            }
          />
          {Boolean(order.poRef) && (
            <ValueRow label="PO reference" value={order.poRef} />
          )}
          <ValueRow
            label="Subtotal, ex VAT"
            value={formatMoney(order.subtotal)}
          />
        </RowGroup>
      </EmptyView>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  summary: {alignSelf: 'stretch', marginTop: spacing.gap},
});

export default OrderConfirmationScreen;
