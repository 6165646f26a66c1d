import {StyleSheet, View} from 'react-native';
import Badge from '~components/Common/Badge';
import Text from '~components/Common/Text';
import {spacing} from '~theme/metrics';

/** `status` is the result of getOpeningStatus. */
const OpeningStatus = ({status}) => (
  <View style={styles.row}>
    <Badge label={status.label} tone={status.tone} />
    <Text variant="caption" color="textSecondary" style={styles.detail}>
      {status.detail}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.tight,
  },
  detail: {flexShrink: 1},
});

export default OpeningStatus;
