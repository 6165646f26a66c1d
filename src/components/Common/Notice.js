import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet, View} from 'react-native';
import useAnnouncement from '~hooks/useAnnouncement';
import useColors from '~hooks/useColors';
import {getToneFill} from '~theme/colors';
import {radius, spacing} from '~theme/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** An announced inline message; `tone` is error, warning, info or success. */
const Notice = ({
  message,
  tone = 'error',
  icon = CircleAlert,
  actionLabel,
  onAction,
  style,
}) => {
  const fill = getToneFill(useColors(), tone);
  useAnnouncement(message);
  return (
    <View style={[styles.notice, {backgroundColor: fill}, style]}>
      <Icon glyph={icon} color={tone} />
      <Text variant="label" color={tone} style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="label" weight="bold" color={tone} align="right">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.gap,
  },
  message: {flex: 1, minWidth: 0, paddingVertical: 10},
  action: {justifyContent: 'center', maxWidth: '40%'},
});

export default Notice;
