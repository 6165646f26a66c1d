import {StyleSheet} from 'react-native';
import Badge from '~components/Common/Badge';
import ChoiceRow from '~components/Common/ChoiceRow';
import {formatDistance} from '~domain/branches';
import {getOpeningStatus} from '~domain/openingHours';
import {spacing} from '~theme/metrics';

/** One branch of a picker. `badge` is a Badge's props, and `now` a timestamp. */
const BranchOption = ({branch, now, badge, isSelected, onPress}) => (
  <ChoiceRow
    label={branch.name}
    description={[
      formatDistance(branch.distanceMiles) || branch.postcode,
      getOpeningStatus(branch, now).summary,
    ].join(' · ')}
    isSelected={isSelected}
    onPress={onPress}>
    {badge && <Badge {...badge} style={styles.badge} />}
  </ChoiceRow>
);

const styles = StyleSheet.create({
  badge: {alignSelf: 'flex-start', marginTop: spacing.tight},
});

export default BranchOption;
