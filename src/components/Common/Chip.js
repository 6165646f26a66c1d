import {StyleSheet} from 'react-native';
import useColors from '~hooks/useColors';
import {radius, spacing} from '~theme/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** `role` is radio, checkbox, or button for a chip with no selected state. */
const Chip = ({label, icon, role = 'radio', isSelected = false, onPress}) => {
  const colors = useColors();
  const foreground = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        {backgroundColor: isSelected ? colors.primary : colors.surfaceMuted},
      ]}>
      {icon && <Icon glyph={icon} color={foreground} size={16} />}
      <Text variant="rowTitle" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: spacing.gap + 2,
  },
  label: {flexShrink: 1},
});

export default Chip;
