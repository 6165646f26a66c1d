import {StyleSheet, View} from 'react-native';
import Badge from '~components/Common/Badge';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {sizes, spacing} from '~theme/metrics';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';

/** The main figure of a result. `badge` is a Badge's props. */
const ResultFigure = ({value, caption, color, badge}) => (
  <SplitRow accessible style={styles.row}>
    <View style={styles.figures}>
      <Text variant="result" color={color} style={styles.text}>
        {value}
      </Text>
      {Boolean(caption) && (
        <Text
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.text}>
          {caption}
        </Text>
      )}
    </View>
    {badge && <Badge {...badge} />}
  </SplitRow>
);

const styles = StyleSheet.create({
  row: {columnGap: spacing.small, minHeight: sizes.touchTarget, rowGap: 0},
  figures: {
    alignItems: 'baseline',
    columnGap: 6,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
  text: {flexShrink: 1},
});

export default ResultFigure;
