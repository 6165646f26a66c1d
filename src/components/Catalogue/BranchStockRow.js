import {StyleSheet, View} from 'react-native';
import Badge from '~components/Common/Badge';
import {SkeletonBlock} from '~components/Common/Skeleton';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {formatDistance} from '~domain/branches';
import {getStockBadge, UNKNOWN_STOCK_BADGE} from '~domain/stock';
import {spacing} from '~theme/metrics';

const BranchStockRow = ({branch, qty, isLoading}) => (
  <SplitRow accessible style={styles.row}>
    <View style={styles.branch}>
      <Text weight="medium" style={styles.name}>
        {branch.name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatDistance(branch.distanceMiles)}
      </Text>
    </View>
    {isLoading ? (
      <SkeletonBlock width={88} height={22} />
    ) : (
      <Badge
        {...(getStockBadge(qty, {hasCount: true}) ?? UNKNOWN_STOCK_BADGE)}
      />
    )}
  </SplitRow>
);

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.gap},
  branch: {
    alignItems: 'baseline',
    columnGap: 6,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
  name: {flexShrink: 1},
});

export default BranchStockRow;
