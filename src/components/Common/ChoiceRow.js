import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import useColors from '~hooks/useColors';
import {radius, sizes, spacing} from '~theme/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** One radio option. `children` go under the description. */
const ChoiceRow = ({label, description, isSelected, onPress, children}) => {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.row,
        isSelected && {backgroundColor: colors.surfaceMuted},
      ]}>
      <View style={styles.text}>
        <Text weight={isSelected ? 'semibold' : 'medium'}>{label}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
        {children}
      </View>
      {isSelected && <Icon glyph={Check} color="primary" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.gap,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
  },
  text: {flex: 1},
});

export default ChoiceRow;
