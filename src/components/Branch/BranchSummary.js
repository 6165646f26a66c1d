import {StyleSheet, View} from 'react-native';
import Badge from '~components/Common/Badge';
import Text from '~components/Common/Text';
import {formatAddress, formatDistance} from '~domain/branches';
import {getOpeningStatus} from '~domain/openingHours';
import {spacing} from '~theme/metrics';
import OpeningStatus from './OpeningStatus';

/** A branch's name, distance, address and status at the timestamp `now`. */
const BranchSummary = ({branch, now, isUserBranch}) => (
  <View style={styles.summary}>
    <View>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <Text variant="cardTitle" style={styles.name}>
            {branch.name}
          </Text>
          {isUserBranch && <Badge label="Your branch" tone="info" />}
        </View>
        <Text weight="medium">{formatDistance(branch.distanceMiles)}</Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {formatAddress(branch)}
      </Text>
    </View>
    <OpeningStatus status={getOpeningStatus(branch, now)} />
  </View>
);

const styles = StyleSheet.create({
  summary: {gap: spacing.small},
  titleRow: {flexDirection: 'row', gap: spacing.small, marginBottom: 2},
  title: {
    alignItems: 'center',
    columnGap: spacing.small,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  name: {flexShrink: 1},
});

export default BranchSummary;
