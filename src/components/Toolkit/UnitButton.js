import {StyleSheet, View} from 'react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Icon from '~components/Common/Icon';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import useColors from '~hooks/useColors';
import {radius, spacing} from '~theme/metrics';
import {MAX_CHROME_FONT_SCALE} from '~theme/typography';

/** A TextField suffix that switches between `unit` and `otherUnit`. */
const UnitButton = ({unit, otherUnit, onChange}) => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${unit}, switch to ${otherUnit}`}
      onPress={() => onChange(otherUnit)}
      style={styles.target}>
      <View style={[styles.pill, {backgroundColor: colors.surfaceMuted}]}>
        <Text variant="rowTitle" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {unit}
        </Text>
        <Icon glyph={ArrowLeftRight} color="textSecondary" size={14} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {justifyContent: 'center', marginRight: -6},
  pill: {
    alignItems: 'center',
    borderRadius: radius.control - 4,
    flexDirection: 'row',
    gap: spacing.tight,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    paddingVertical: 7,
  },
});

export default UnitButton;
