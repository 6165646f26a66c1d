import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {spacing} from '~theme/metrics';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/** A tappable row for a RowGroup or a Sheet. `accessory` is usually a Badge. */
const LinkRow = ({
  icon,
  tone,
  title,
  subtitle,
  accessory,
  chevron = ChevronRight,
  ...props
}) => (
  <Touchable style={styles.row} {...props}>
    {icon && <IconTile icon={icon} tone={tone} />}
    <View style={styles.content}>
      <View style={styles.text}>
        <Text weight="medium">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </View>
    {chevron && <Icon glyph={chevron} color="textSecondary" />}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  content: {
    alignItems: 'center',
    columnGap: spacing.small,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.tight,
  },
  // No flexShrink: Yoga never wraps a row whose only flexible child also shrinks.
  text: {flexGrow: 1, maxWidth: '100%'},
});

export default LinkRow;
