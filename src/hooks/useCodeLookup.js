import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useRef, useState} from 'react';
import {normalizeBarcode} from '~domain/barcodes';
import {fetchProductsByCode} from '~services/productService';
import useApi from './useApi';
import useDeviceProducts from './useDeviceProducts';
import useIsOnline from './useIsOnline';
import useStableCallback from './useStableCallback';

// A cached product is the fallback, so its request times out early.
const KNOWN_CODE_TIMEOUT_MS = 2000;
const CONNECTION_ERROR_KINDS = ['network', 'timeout'];

const createResult = products => ({
  status: products.length > 0 ? 'found' : 'notFound',
  products,
});

/** Only the server can say that a code belongs to no product. */
const useFindProducts = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const {findByCode} = useDeviceProducts();

  return async code => {
    const deviceMatches = findByCode(code);
    const isKnown = deviceMatches.length > 0;
    const deviceResult = isKnown
      ? createResult(deviceMatches)
      : {status: 'needsConnection'};
    if (!isOnline) {
      return deviceResult;
    }

    const options = isKnown ? {timeout: KNOWN_CODE_TIMEOUT_MS} : {};
    try {
      return createResult(
        await queryClient.fetchQuery({
          queryKey: ['productsByCode', normalizeBarcode(code)],
          queryFn: () => fetchProductsByCode(api, code, options),
          networkMode: 'always',
        }),
      );
    } catch (error) {
      return isKnown || CONNECTION_ERROR_KINDS.includes(error.kind)
        ? deviceResult
        : {status: 'failed'};
    }
  };
};

/**
 * Resolves codes to products, and passes a single match to `onProduct`.
 * Otherwise `lookup` is `{code, status}`: pending, notFound, needsConnection,
 * failed, or found with several `products`. `clearLookup` also discards the
 * response of a pending request.
 */
const useCodeLookup = onProduct => {
  const findProducts = useFindProducts();
  const reportProduct = useStableCallback(onProduct);
  const [lookup, setLookup] = useState(null);
  const requestIdRef = useRef(0);

  const clearLookup = useCallback(() => {
    requestIdRef.current += 1;
    setLookup(null);
  }, []);

  const lookUpCode = async code => {
    requestIdRef.current += 1;
    const requestId = requestIdRef.current;
    setLookup({code, status: 'pending'});
    const result = await findProducts(code);
    if (requestId !== requestIdRef.current) {
      return;
    }
    if (result.products?.length === 1) {
      setLookup(null);
      reportProduct(result.products[0]);
    } else {
      setLookup({code, ...result});
    }
  };

  return {lookup, lookUpCode, clearLookup};
};

export default useCodeLookup;
