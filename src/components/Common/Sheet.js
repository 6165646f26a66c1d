import X from 'lucide-react-native/icons/x';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useCloseOnBlur from '~hooks/useCloseOnBlur';
import useColors from '~hooks/useColors';
import useModalClosed from '~hooks/useModalClosed';
import {useModalQueue} from '~hooks/useModalQueue';
import {radius, spacing} from '~theme/metrics';
import FieldScrollView from './FieldScrollView';
import IconButton from './IconButton';
import Text from './Text';

/**
 * A bottom sheet that closes on the scrim, Close and Android's back button.
 * `header` and `footer` stay in view while the children scroll.
 *
 * Sheets and dialogs show one at a time, in the order that they open. Open the
 * share sheet in `onClosed`, since iOS cannot present it during the fade.
 */
const Sheet = ({
  isOpen,
  title,
  onClose,
  onClosed,
  header,
  footer,
  children,
}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {isVisible, dequeueModal} = useModalQueue(isOpen);

  const handleDismiss = () => {
    dequeueModal();
    onClosed?.();
  };

  // A tap outside is also how people hide the keyboard, and must lose no text.
  const handleScrimPress = () =>
    Keyboard.isVisible() ? Keyboard.dismiss() : onClose();

  useModalClosed(isOpen, handleDismiss);
  useCloseOnBlur(isOpen, onClose);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={handleDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, {backgroundColor: colors.scrim}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleScrimPress}
          style={[styles.fill, {minHeight: insets.top + spacing.section}]}
        />
        <View
          // A flattened view has no children to receive the escape gesture from.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom + spacing.gap,
            },
          ]}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="screenTitle" style={styles.fill}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </View>
          {header && <View style={styles.section}>{header}</View>}
          <FieldScrollView
            tabIndex={0}
            style={styles.scroll}
            contentContainerStyle={styles.section}>
            {children}
          </FieldScrollView>
          {footer && <View style={styles.section}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    flexShrink: 1,
    gap: spacing.gap,
  },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.small,
    paddingTop: spacing.gap,
  },
  scroll: {flexGrow: 0},
  section: {gap: spacing.small, paddingHorizontal: spacing.gutter},
});

export default Sheet;
