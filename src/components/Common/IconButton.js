import {StyleSheet} from 'react-native';
import useColors from '~hooks/useColors';
import {getButtonAppearance} from '~theme/buttonVariants';
import {radius, sizes} from '~theme/metrics';
import Icon from './Icon';
import Touchable from './Touchable';

/** Takes Button's variants, plus subtle, header (a ring on navy) and headerPlain. */
const IconButton = ({
  label,
  icon,
  variant = 'plain',
  disabled = false,
  style,
  children,
  ...props
}) => {
  const {foreground, containerStyle} = getButtonAppearance(
    useColors(),
    variant,
    disabled,
  );
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        variant === 'header' && styles.round,
        containerStyle,
        style,
      ]}
      {...props}>
      <Icon glyph={icon} color={foreground} size={22} />
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.control,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  round: {borderRadius: radius.pill},
});

export default IconButton;
