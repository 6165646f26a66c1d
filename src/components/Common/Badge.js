import {StyleSheet, View} from 'react-native';
import useColors from '~hooks/useColors';
import {getToneFill} from '~theme/colors';
import {radius, spacing} from '~theme/metrics';
import Icon from './Icon';
import Text from './Text';

const Badge = ({label, tone = 'neutral', icon, style}) => {
  const fill = getToneFill(useColors(), tone);
  const color = tone === 'neutral' ? 'textSecondary' : tone;
  return (
    <View style={[styles.badge, {backgroundColor: fill}, style]}>
      {icon && <Icon glyph={icon} color={color} size={14} strokeWidth={2.5} />}
      <Text variant="badge" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: spacing.tight,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
  label: {flexShrink: 1},
});

export default Badge;
