import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import IconButton from '~components/Common/IconButton';
import RowGroupItem from '~components/Common/RowGroupItem';
import MissingProductLine from '~components/List/MissingProductLine';
import ProductLine from '~components/Product/ProductLine';
import useListActions from '~hooks/useListActions';
import {useListLine} from '~hooks/useLists';
import useToast from '~hooks/useToast';
import {spacing} from '~theme/metrics';

const DRAG_DELAY_MS = 200;

/**
 * Holding the handle calls `onDrag`, and tapping it `onMove(productId)`.
 * The only line of a list has no handle.
 */
const ListLineRow = ({
  listId,
  productId,
  isFirst,
  isLast,
  isDragged,
  onDrag,
  onMove,
  onOpen,
}) => {
  const line = useListLine(listId, productId);
  const {setQuantity, removeLine} = useListActions();
  const {showToast} = useToast();
  if (!line) {
    return null;
  }

  const {product, qty} = line;
  const name = product?.name ?? 'this line';
  const handle = !(isFirst && isLast) && (
    <IconButton
      label={`Move ${name}`}
      icon={GripVertical}
      variant={isDragged ? 'accent' : 'subtle'}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={onDrag}
      onPress={() => onMove(productId)}
      style={styles.handle}
    />
  );

  const removeWithUndo = () =>
    showToast({
      message: `Removed ${name}`,
      actionLabel: 'Undo',
      onAction: removeLine(listId, productId),
    });

  return (
    <RowGroupItem isFirst={isFirst || isDragged} isLast={isLast || isDragged}>
      {product ? (
        <ProductLine
          product={product}
          qty={qty}
          leading={handle}
          onOpen={() => onOpen(productId)}
          onChangeQuantity={nextQty => setQuantity(listId, productId, nextQty)}
          onRemove={removeWithUndo}
        />
      ) : (
        <MissingProductLine qty={qty} leading={handle} />
      )}
    </RowGroupItem>
  );
};

const styles = StyleSheet.create({
  handle: {alignSelf: 'center', marginLeft: -spacing.gap},
});

export default memo(ListLineRow);
