import {Pressable, StyleSheet} from 'react-native';
import {sizes} from '~theme/metrics';

/** The base of every control: a role, a 44-point target and pressed feedback. */
const Touchable = ({role = 'button', style, ...props}) => (
  <Pressable
    role={role}
    style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
  pressed: {opacity: 0.6},
});

export default Touchable;
