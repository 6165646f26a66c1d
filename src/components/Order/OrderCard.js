import {memo} from 'react';
import {StyleSheet} from 'react-native';
import CardAmount from '~components/Billing/CardAmount';
import Badge from '~components/Common/Badge';
import Card from '~components/Common/Card';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {describeFulfilment, describeOrderStatus} from '~domain/orderStatus';
import {spacing} from '~theme/metrics';
import {formatDate} from '~utils/dates';
import formatCount from '~utils/formatCount';

const OrderCard = ({order, onOpen}) => (
  <Card onPress={() => onOpen(order.id)} style={styles.card}>
    <SplitRow>
      <Text variant="cardTitle">Order {order.number}</Text>
      <Badge {...describeOrderStatus(order.status)} />
    </SplitRow>
    <Text variant="rowTitle" weight="regular">
      {order.poRef ? `PO ${order.poRef}` : describeFulfilment(order)}
    </Text>
    <SplitRow>
      <Text variant="caption" color="textSecondary">
        {formatDate(order.submittedAt)} · {formatCount(order.lineCount, 'line')}
      </Text>
      <CardAmount amount={order.total} includesVat={order.vat !== null} />
    </SplitRow>
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: spacing.tight},
});

export default memo(OrderCard);
