import Repeat from 'lucide-react-native/icons/repeat';
import Button from '~components/Common/Button';
import Skeleton from '~components/Common/Skeleton';
import AccessGate from '~containers/layouts/AccessGate';
import QueryBoundary from '~containers/layouts/QueryBoundary';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ScrollContent from '~containers/layouts/ScrollContent';
import {useOrder} from '~hooks/useOrders';
import useReorder from '~hooks/useReorder';
import OrderDetails from './OrderDetails';

const OrderScreen = ({route}) => {
  const query = useOrder(route.params.orderId);
  const {startReorder, isReordering} = useReorder();
  const order = query.data;

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={order ? `Order ${order.number}` : 'Order'} />
      }
      footer={
        order && (
          <Button
            label="Reorder"
            icon={Repeat}
            isBusy={isReordering}
            onPress={() => startReorder(order)}
          />
        )
      }>
      <AccessGate purpose="see this order">
        <QueryBoundary
          query={query}
          skeleton={<Skeleton cardCount={2} lineCount={7} />}>
          {() => (
            <ScrollContent query={query}>
              <OrderDetails order={order} />
            </ScrollContent>
          )}
        </QueryBoundary>
      </AccessGate>
    </ScreenLayout>
  );
};

export default OrderScreen;
