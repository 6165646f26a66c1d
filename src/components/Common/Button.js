import {ActivityIndicator, StyleSheet} from 'react-native';
import useColors from '~hooks/useColors';
import {getButtonAppearance} from '~theme/buttonVariants';
import {radius, sizes, spacing} from '~theme/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** `variant` is accent (the screen's main action), primary, outline, danger or plain. */
const Button = ({
  label,
  icon,
  variant = 'accent',
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...props
}) => {
  const colors = useColors();
  const {foreground, containerStyle} = getButtonAppearance(
    colors,
    variant,
    disabled,
  );
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        containerStyle,
        style,
      ]}
      {...props}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon glyph={icon} color={foreground} size={18} />}
      <Text
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.small,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tight,
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.gap},
  label: {flexShrink: 1},
});

export default Button;
