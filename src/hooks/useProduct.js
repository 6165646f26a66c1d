import {useMemo} from 'react';
import {listBranchesFrom} from '~domain/branches';
import {fetchProduct} from '~services/productService';
import withFallbackData from '~utils/withFallbackData';
import useApi from './useApi';
import useBranches from './useBranches';
import useDeviceProducts from './useDeviceProducts';
import useRefetchWhen from './useRefetchWhen';
import {useScreenQuery} from './useScreenQuery';

const STOCK_BRANCH_COUNT = 3;

/**
 * Returns the product's `query`, whose data is the device's summary until the
 * detail loads, and the `{branch, qty}` stock of the user's branch and those
 * nearby. `qty` is null if it is unknown, and undefined until it is loaded.
 */
const useProduct = productId => {
  const api = useApi();
  const {branches, userBranch} = useBranches();
  const {findById} = useDeviceProducts();

  const stockBranches = useMemo(
    () =>
      userBranch
        ? listBranchesFrom(branches, userBranch).slice(0, STOCK_BRANCH_COUNT)
        : [],
    [branches, userBranch],
  );
  const storeIds = stockBranches.map(({id}) => id);

  // The branches are not in the key, so that the cached detail shows anywhere.
  const query = useScreenQuery({
    queryKey: ['product', productId],
    queryFn: async () => ({
      ...(await fetchProduct(api, productId, storeIds)),
      storeIds,
    }),
  });
  const detail = query.data;
  const isStockLoaded = storeId => detail?.storeIds.includes(storeId);
  useRefetchWhen(query, Boolean(detail) && !storeIds.every(isStockLoaded));

  const getStockQty = storeId =>
    isStockLoaded(storeId)
      ? (detail.stock.find(level => level.storeId === storeId)?.qty ?? null)
      : undefined;

  const summary = !detail && findById(productId);
  return {
    query: summary ? withFallbackData(query, summary, summary.savedAt) : query,
    stock: stockBranches.map(branch => ({branch, qty: getStockQty(branch.id)})),
  };
};

export default useProduct;
