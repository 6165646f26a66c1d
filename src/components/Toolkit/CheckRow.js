import {StyleSheet, View} from 'react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Icon from '~components/Common/Icon';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {spacing} from '~theme/metrics';
import {VERDICT_APPEARANCE} from './verdictAppearance';

const PENDING = {label: 'No result', tone: 'textSecondary', icon: CircleDashed};

/** One check of a result. Without a `verdict` it is waiting for input. */
const CheckRow = ({label, summary, verdict}) => {
  const appearance = VERDICT_APPEARANCE[verdict] ?? PENDING;
  return (
    <View
      accessible
      role="group"
      aria-label={[label, appearance.label, summary].filter(Boolean).join(', ')}
      style={styles.row}>
      <Icon
        glyph={appearance.icon}
        color={appearance.tone}
        size={18}
        strokeWidth={2.5}
      />
      <SplitRow style={styles.texts}>
        <Text
          variant="rowTitle"
          weight="regular"
          color="textSecondary"
          style={styles.text}>
          {label}
        </Text>
        <Text variant="rowTitle" style={styles.text}>
          {summary}
        </Text>
      </SplitRow>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.small},
  texts: {columnGap: spacing.small, flex: 1, rowGap: 0},
  text: {flexShrink: 1},
});

export default CheckRow;
