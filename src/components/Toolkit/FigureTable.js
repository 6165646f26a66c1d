import {StyleSheet, View} from 'react-native';
import RowGroup from '~components/Common/RowGroup';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {sizes, spacing} from '~theme/metrics';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';

const Cells = ({cells, isHeader = false}) =>
  cells.map((cell, index) => (
    <Text
      key={index}
      variant={isHeader ? 'label' : 'body'}
      color={isHeader ? 'textSecondary' : 'text'}
      weight={!isHeader && index === 0 ? 'semibold' : undefined}
      align={index === 0 ? 'left' : 'right'}
      // Columns cannot wrap, so they scale less than other text.
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.cell}>
      {cell ?? '–'}
    </Text>
  ));

/**
 * `rows` are `{cells, label, onPress?}`, where `label` reads the row aloud with
 * its units. A null cell is not tabulated.
 */
const FigureTable = ({headings, rows}) => (
  <RowGroup>
    <View aria-hidden style={styles.row}>
      <Cells cells={headings} isHeader />
    </View>
    {rows.map(({cells, label, onPress}) => {
      const Row = onPress ? Touchable : View;
      return (
        <Row
          key={cells[0]}
          accessible
          role={onPress ? 'button' : 'group'}
          aria-label={label}
          onPress={onPress}
          style={styles.row}>
          <Cells cells={cells} />
        </Row>
      );
    })}
  </RowGroup>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.small,
  },
  cell: {flex: 1},
});

export default FigureTable;
