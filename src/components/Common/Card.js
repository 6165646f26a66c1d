import {StyleSheet, View} from 'react-native';
import useColors from '~hooks/useColors';
import {radius, spacing} from '~theme/metrics';
import Touchable from './Touchable';

/** A surface with padding. With `onPress` it is one button. */
const Card = ({onPress, style, ...props}) => {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    {backgroundColor: colors.surface, borderColor: colors.border},
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    gap: spacing.small,
    padding: spacing.gap + 2,
  },
});

export default Card;
