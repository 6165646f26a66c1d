import {useRef, useState} from 'react';
import Sheet from '~components/Common/Sheet';
import Text from '~components/Common/Text';
import ProductRow from '~components/Product/ProductRow';

/**
 * Picks one of the `products` that share `code`. It opens as it mounts, and
 * once closed calls `onClosed` with the product, or with null if dismissed.
 */
const MatchSheet = ({code, products, onClosed}) => {
  const [isOpen, setIsOpen] = useState(true);
  const selectedProductRef = useRef(null);

  const selectProduct = product => {
    selectedProductRef.current = product;
    setIsOpen(false);
  };

  return (
    <Sheet
      isOpen={isOpen}
      title="Which product is it?"
      onClose={() => setIsOpen(false)}
      onClosed={() => onClosed(selectedProductRef.current)}>
      <Text color="textSecondary">
        {`${products.length} products have the code ${code}.`}
      </Text>
      {products.map(product => (
        <ProductRow key={product.id} product={product} onOpen={selectProduct} />
      ))}
    </Sheet>
  );
};

export default MatchSheet;
