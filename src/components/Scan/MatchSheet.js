import Sheet from '~components/Common/Sheet';
import Text from '~components/Common/Text';
import ProductRow from '~components/Product/ProductRow';
import useSheetResult from '~hooks/useSheetResult';

/**
 * Picks one of the `products` that share `code`. It opens as it mounts, and
 * once closed calls `onClosed` with the product, or with null if dismissed.
 */
const MatchSheet = ({code, products, onClosed}) => {
  const {sheetProps, closeWithResult} = useSheetResult(onClosed);

  return (
    <Sheet {...sheetProps} title="Which product is it?">
      <Text color="textSecondary">
        {`${products.length} products have the code ${code}.`}
      </Text>
      {products.map(product => (
        <ProductRow
          key={product.id}
          product={product}
          onOpen={closeWithResult}
        />
      ))}
    </Sheet>
  );
};

export default MatchSheet;
