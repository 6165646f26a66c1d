import {useQueryClient} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {hasCode} from '~domain/barcodes';
import {searchProducts} from '~domain/productSearch';
import {selectProductsById} from '~redux/selectors/productSelectors';

/** Extracts the products from the data of a query, by the root of its key. */
const PRODUCT_EXTRACTORS = {
  catalogue: ({pages}) => pages.flatMap(page => page.items),
  productsByCode: products => products,
  product: product => [product],
};

// Keyed by query data, so that a product keeps its identity between searches.
const productsByData = new WeakMap();

const getQueryProducts = ({queryKey, state: {data, dataUpdatedAt}}) => {
  if (!productsByData.has(data)) {
    productsByData.set(
      data,
      PRODUCT_EXTRACTORS[queryKey[0]](data).map(product => ({
        ...product,
        // The stock may be another branch's.
        stockQty: null,
        savedAt: dataUpdatedAt,
      })),
    );
  }
  return productsByData.get(data);
};

const listCachedProducts = queryClient =>
  queryClient
    .getQueryCache()
    .findAll({
      predicate: ({queryKey, state}) =>
        queryKey[0] in PRODUCT_EXTRACTORS && state.data !== undefined,
    })
    .flatMap(getQueryProducts);

/** Keeps the most recently saved copy of each product. */
const deduplicateProducts = products => {
  const productsById = new Map();
  for (const product of products) {
    const storedProduct = productsById.get(product.id);
    if (!storedProduct || product.savedAt > storedProduct.savedAt) {
      productsById.set(product.id, product);
    }
  }
  return [...productsById.values()];
};

/**
 * Returns synchronous lookups over every product on the device: the offline
 * product store and the query cache. `savedAt` is the time of each product's
 * price in ms, or 0 if that is unknown.
 */
const useDeviceProducts = () => {
  const queryClient = useQueryClient();
  const storedProductsById = useSelector(selectProductsById);

  const listCopies = () => [
    ...Object.values(storedProductsById),
    ...listCachedProducts(queryClient),
  ];
  const listActiveProducts = () =>
    deduplicateProducts(listCopies()).filter(product => product.active);

  return {
    findById: productId =>
      deduplicateProducts(listCopies().filter(({id}) => id === productId))[0],
    findByCode: code =>
      listActiveProducts().filter(product => hasCode(product, code)),
    findBySearch: text => searchProducts(listActiveProducts(), text),
  };
};

export default useDeviceProducts;
