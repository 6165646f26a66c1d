import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import useBottomInset from '~hooks/useBottomInset';
import useColors from '~hooks/useColors';
import {spacing} from '~theme/metrics';
import ToastOverlay from './ToastOverlay';

/**
 * The frame of every screen: `header`, the content, and a `footer` for the main
 * action. The content and footer stay above the keyboard and the home bar.
 */
const ScreenLayout = ({
  header,
  footer,
  background = 'background',
  children,
}) => {
  const colors = useColors();
  const bottomInset = useBottomInset();
  return (
    // Android is edge-to-edge, so the keyboard does not resize its window either.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, {backgroundColor: colors[background]}]}>
      {header}
      <View style={[styles.fill, !footer && {marginBottom: bottomInset}]}>
        {children}
        <ToastOverlay />
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderTopColor: colors.border,
              paddingBottom: bottomInset + spacing.gap,
            },
          ]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {
    borderTopWidth: 1,
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
  },
});

export default ScreenLayout;
