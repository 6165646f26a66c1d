import {StyleSheet, View} from 'react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Icon from '~components/Common/Icon';
import Text from '~components/Common/Text';
import {sizes, spacing} from '~theme/metrics';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';

/** A line in the pinned result: a prompt, or with `tone` a problem. */
const ResultMessage = ({message, tone, isFullHeight = true}) => (
  <View style={[styles.row, isFullHeight && styles.fullHeight]}>
    <Icon glyph={tone ? TriangleAlert : Info} color={tone ?? 'textSecondary'} />
    <Text
      weight={tone ? 'semibold' : 'medium'}
      color={tone ?? 'textSecondary'}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.message}>
      {message}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.small},
  // As tall as a ResultFigure, so the inputs stay still when a result appears.
  fullHeight: {minHeight: sizes.touchTarget},
  message: {flex: 1},
});

export default ResultMessage;
