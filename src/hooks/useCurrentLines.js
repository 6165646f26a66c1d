import {useMutation} from '@tanstack/react-query';
import {fetchProductsById} from '~services/productService';
import useApi from './useApi';
import useDialog from './useDialog';

/** A product that the server does not return is treated as withdrawn. */
const toCurrentLine = ({productId, code, name, unit, qty}, products) => ({
  qty,
  product: products.find(({id}) => id === productId) ?? {
    id: productId,
    code,
    name,
    unit,
    active: false,
  },
});

/**
 * Converts the priced lines of an order or a quote to `{product, qty}` lines at
 * today's prices. Call `mutate(lines, {onSuccess})`; a failure is shown.
 */
const useCurrentLines = () => {
  const api = useApi();
  const {showMessage} = useDialog();
  return useMutation({
    mutationFn: async lines => {
      const ids = [...new Set(lines.map(line => line.productId))];
      const products = await fetchProductsById(api, ids);
      return lines.map(line => toCurrentLine(line, products));
    },
    onError: ({message}) =>
      showMessage({title: "Couldn't get today's prices", message}),
  });
};

export default useCurrentLines;
