import X from 'lucide-react-native/icons/x';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useColors from '~hooks/useColors';
import useModalClosed from '~hooks/useModalClosed';
import {radius, spacing} from '~theme/metrics';
import FieldScrollView from './FieldScrollView';
import IconButton from './IconButton';
import Text from './Text';

/**
 * A bottom sheet that closes on the scrim, Close and Android's back button.
 * `header` and `footer` stay in view while the children scroll.
 *
 * iOS presents one modal at a time, so a sheet must not open another sheet or
 * a dialog as it closes: change its content, or act in `onClosed`.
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
  useModalClosed(isOpen, onClosed);
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onClosed}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, {backgroundColor: colors.scrim}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.fill, {minHeight: insets.top + spacing.section}]}
        />
        <View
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
