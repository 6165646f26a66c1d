import Button from '~components/Common/Button';
import Card from '~components/Common/Card';
import Sheet from '~components/Common/Sheet';
import Text from '~components/Common/Text';
import {formatPricePerUnit, formatUnitPrice} from '~domain/money';
import {useCartSelector, useChangedCartLines} from '~hooks/useCart';
import useIsOnline from '~hooks/useIsOnline';
import CartSubtotal from './CartSubtotal';

const describeChange = ({product, previousPrice}) =>
  product.active
    ? `Was ${formatUnitPrice(previousPrice)}, now ${formatPricePerUnit(product.price, product.unit)}`
    : 'No longer sold, so it will be left out';

const ChangeReviewSheet = ({isOpen, onConfirm, onClose}) => {
  const isOnline = useIsOnline();
  const changedLines = useChangedCartLines();
  const hasLinesToOrder = useCartSelector(cart =>
    cart.lines.some(line => line.product.active),
  );

  return (
    <Sheet
      isOpen={isOpen}
      title="Check these changes"
      onClose={onClose}
      footer={
        <>
          <CartSubtotal />
          <Button
            label={hasLinesToOrder ? 'Confirm and submit' : 'Remove from order'}
            disabled={!isOnline}
            onPress={onConfirm}
          />
        </>
      }>
      <Text color="textSecondary">Nothing has been ordered yet.</Text>
      {changedLines.map(line => (
        <Card key={line.product.id} accessible>
          <Text variant="rowTitle">{line.product.name}</Text>
          <Text
            variant="label"
            color={line.product.active ? 'warning' : 'error'}>
            {describeChange(line)}
          </Text>
        </Card>
      ))}
    </Sheet>
  );
};

export default ChangeReviewSheet;
