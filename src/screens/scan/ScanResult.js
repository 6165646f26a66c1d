import {StyleSheet} from 'react-native';
import FieldScrollView from '~components/Common/FieldScrollView';
import LastScanCard from '~components/Scan/LastScanCard';
import LookupFailure, {isFailedLookup} from '~components/Scan/LookupFailure';
import {spacing} from '~theme/metrics';

/**
 * The card at the foot of a scanner: why `lookup` failed, else the last line of
 * `continuousScan`, which is null in look-up mode.
 */
const ScanResult = ({lookup, continuousScan, onOpen, ...failureProps}) => {
  const lastLine = continuousScan?.lastLine;
  const hasFailure = isFailedLookup(lookup);
  if (!hasFailure && !lastLine) {
    return null;
  }
  return (
    <FieldScrollView
      alwaysBounceVertical={false}
      style={styles.area}
      contentContainerStyle={styles.content}>
      {hasFailure ? (
        <LookupFailure lookup={lookup} {...failureProps} />
      ) : (
        <LastScanCard
          line={lastLine}
          itemCount={continuousScan.itemCount}
          disabled={continuousScan.isLocked}
          onOpen={() => onOpen(lastLine.product)}
          onChangeQuantity={continuousScan.changeLastQuantity}
          onUndo={continuousScan.undoLastScan}
        />
      )}
    </FieldScrollView>
  );
};

const styles = StyleSheet.create({
  area: {flexGrow: 0},
  content: {padding: spacing.gutter, paddingTop: spacing.small},
});

export default ScanResult;
