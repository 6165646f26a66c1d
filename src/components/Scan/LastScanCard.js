import Check from 'lucide-react-native/icons/check';
import {StyleSheet} from 'react-native';
import Badge from '~components/Common/Badge';
import Button from '~components/Common/Button';
import Card from '~components/Common/Card';
import SplitRow from '~components/Common/SplitRow';
import ProductLine from '~components/Product/ProductLine';
import useAnnouncement from '~hooks/useAnnouncement';
import {spacing} from '~theme/metrics';
import formatCount from '~utils/formatCount';

const LastScanCard = ({
  line,
  itemCount,
  disabled,
  onOpen,
  onChangeQuantity,
  onUndo,
}) => {
  const label = `Added · ${formatCount(itemCount, 'item')} so far`;
  useAnnouncement(`${line.product.name}. ${label}`);
  return (
    <Card style={styles.card}>
      <SplitRow style={styles.titleRow}>
        <Badge label={label} tone="success" icon={Check} style={styles.badge} />
        <Button
          label="Undo"
          variant="plain"
          isCompact
          disabled={disabled}
          onPress={onUndo}
          style={styles.undo}
        />
      </SplitRow>
      <ProductLine
        key={line.product.id}
        {...line}
        disabled={disabled}
        onOpen={onOpen}
        onChangeQuantity={onChangeQuantity}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: 0, paddingTop: spacing.tight},
  titleRow: {flexWrap: 'nowrap', marginBottom: -spacing.gap},
  badge: {flexShrink: 1, marginVertical: spacing.small},
  undo: {marginRight: -spacing.gap},
});

export default LastScanCard;
