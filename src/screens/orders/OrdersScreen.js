import Package from 'lucide-react-native/icons/package';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useState} from 'react';
import EmptyView from '~components/Common/EmptyView';
import SearchField from '~components/Common/SearchField';
import StatusFilter from '~components/Common/StatusFilter';
import OrderCard from '~components/Order/OrderCard';
import AccessGate from '~containers/layouts/AccessGate';
import QueryList from '~containers/layouts/QueryList';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {describeOrderStatus, ORDER_STATUSES} from '~domain/orderStatus';
import {useOrders} from '~hooks/useOrders';
import useSearchText from '~hooks/useSearchText';

const OrdersScreen = ({navigation}) => {
  const [status, setStatus] = useState(null);
  const {searchText, setSearchText, search} = useSearchText();
  const {query, items} = useOrders({status, search});

  const openOrder = useCallback(
    orderId => navigation.navigate('Order', {orderId}),
    [navigation],
  );

  const clearFilters = () => {
    setStatus(null);
    setSearchText('');
  };

  const emptyView =
    status || search ? (
      <EmptyView
        icon={SearchX}
        title="No orders match"
        message="Try another status, order number or PO reference."
        action={{label: 'Show all orders', onPress: clearFilters}}
      />
    ) : (
      <EmptyView
        icon={Package}
        title="No orders yet"
        message="Orders on your account show here, ready to track or repeat."
        action={{
          label: 'Browse the catalogue',
          onPress: () => navigation.navigate('CatalogueTab'),
        }}
      />
    );

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Orders">
          <SearchField
            label="Search order number or PO"
            value={searchText}
            onChangeText={setSearchText}
          />
        </ScreenHeader>
      }>
      <AccessGate purpose="see your orders">
        <StatusFilter
          statuses={ORDER_STATUSES}
          describeStatus={describeOrderStatus}
          value={status}
          onChange={setStatus}
        />
        <QueryList
          query={query}
          items={items}
          empty={emptyView}
          renderItem={({item}) => <OrderCard order={item} onOpen={openOrder} />}
        />
      </AccessGate>
    </ScreenLayout>
  );
};

export default OrdersScreen;
