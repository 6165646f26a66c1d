import {StyleSheet, View} from 'react-native';
import useAnnouncement from '~hooks/useAnnouncement';
import useColors from '~hooks/useColors';
import {radius, sizes, spacing} from '~theme/metrics';
import Text from './Text';
import Touchable from './Touchable';

const Toast = ({message, actionLabel, onAction}) => {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View style={[styles.toast, {backgroundColor: colors.toast}]}>
      <Text
        variant="rowTitle"
        color="onHeader"
        numberOfLines={3}
        style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="rowTitle" weight="semibold" color="accent">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: spacing.gap,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
  },
  message: {flex: 1, paddingVertical: spacing.small},
  action: {alignItems: 'center', justifyContent: 'center', maxWidth: '45%'},
});

export default Toast;
