import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import RowGroupItem from '~components/Common/RowGroupItem';
import ProductLine from '~components/Product/ProductLine';
import {formatUnitPrice} from '~domain/money';
import {useCartActions, useCartLine} from '~hooks/useCart';
import useToast from '~hooks/useToast';

/** Reads its own line from the store, so that other lines' edits skip it. */
const CartLine = ({productId, isFirst, isLast, isLocked}) => {
  const navigation = useNavigation();
  const line = useCartLine(productId);
  const {setQuantity, removeLine} = useCartActions();
  const {showToast} = useToast();

  if (!line) {
    return null;
  }
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ProductLine
        product={line.product}
        qty={line.qty}
        badge={
          line.previousPrice && {
            tone: 'warning',
            label: `Price changed: was ${formatUnitPrice(line.previousPrice)}`,
          }
        }
        disabled={isLocked}
        onOpen={() => navigation.push('Product', {productId})}
        onChangeQuantity={qty => setQuantity(productId, qty)}
        onRemove={() =>
          showToast({
            message: `Removed ${line.product.name}`,
            actionLabel: 'Undo',
            onAction: removeLine(productId),
          })
        }
      />
    </RowGroupItem>
  );
};

export default memo(CartLine);
