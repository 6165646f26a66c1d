import {useState} from 'react';
import {Vibration} from 'react-native';
import {MAX_QUANTITY} from '~domain/quantity';
import useScanDestination from './useScanDestination';

const VIBRATION_MS = 80;

/**
 * Adds scanned products to the list `listId`, or to the order if it is null.
 * `lastLine` is the `{product, qty}` line that the latest scan went to, and
 * `itemCount` the quantity added so far.
 */
const useContinuousScan = listId => {
  const destination = useScanDestination(listId);
  // Each scan is `{listId, product, addedQty}`, oldest first.
  const [history, setHistory] = useState([]);
  // A line that was removed or ordered since has nothing left to undo.
  const scans = history.filter(
    scan =>
      scan.listId === listId && destination.getQuantity(scan.product.id) > 0,
  );
  const earlierScans = scans.slice(0, -1);
  const lastScan = scans.at(-1);
  const lastLine = lastScan && {
    product: lastScan.product,
    qty: destination.getQuantity(lastScan.product.id),
  };

  const addProduct = product => {
    if (destination.addLine({product, qty: 1})) {
      Vibration.vibrate(VIBRATION_MS);
      setHistory([...scans, {listId, product, addedQty: 1}]);
    }
  };

  const changeLastQuantity = qty => {
    const addedQty = lastScan.addedQty + qty - lastLine.qty;
    destination.setQuantity(lastScan.product.id, qty);
    setHistory([...earlierScans, {...lastScan, addedQty}]);
  };

  const undoLastScan = () => {
    const qty = Math.min(lastLine.qty - lastScan.addedQty, MAX_QUANTITY);
    if (qty > 0) {
      destination.setQuantity(lastScan.product.id, qty);
    } else {
      destination.removeLine(lastScan.product.id);
    }
    setHistory(earlierScans);
  };

  const netQty = scans.reduce((sum, scan) => sum + scan.addedQty, 0);
  return {
    lastLine,
    itemCount: Math.max(netQty, 0),
    isLocked: destination.isLocked,
    addProduct,
    changeLastQuantity,
    undoLastScan,
  };
};

export default useContinuousScan;
