import {useMutation} from '@tanstack/react-query';
import {createDeletedProduct} from '~domain/offlineProducts';
import {fetchProductsById} from '~services/productService';
import useApi from './useApi';
import useDeviceProducts from './useDeviceProducts';
import useDialog from './useDialog';

/** A product that the server does not return is treated as withdrawn. */
const toCurrentLine = (line, products) => {
  const {productId, code, name, unit, unitPrice, qty} = line;
  const product =
    products.find(({id}) => id === productId) ??
    createDeletedProduct(productId, {code, name, unit, price: unitPrice});
  return {product, qty};
};

/**
 * Converts the priced lines of an order or a quote to `{product, qty}` lines at
 * today's prices or, if the request fails, at the device's: the cart reprices
 * those before they are ordered. Call `mutate(lines, {onSuccess})`; a failure is
 * shown.
 */
const useCurrentLines = () => {
  const api = useApi();
  const {showMessage} = useDialog();
  const {findById} = useDeviceProducts();

  const loadProducts = ids =>
    fetchProductsById(api, ids).catch(error => {
      const products = ids.map(findById);
      if (products.includes(undefined)) {
        throw error;
      }
      return products;
    });

  return useMutation({
    mutationFn: async lines => {
      const ids = [...new Set(lines.map(line => line.productId))];
      const products = await loadProducts(ids);
      return lines.map(line => toCurrentLine(line, products));
    },
    onError: ({message}) =>
      showMessage({title: "Couldn't get today's prices", message}),
  });
};

export default useCurrentLines;
