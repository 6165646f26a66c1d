import {useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import Toast from '~components/Common/Toast';
import {ActiveToastContext} from '~context/ToastContext';
import useToast from '~hooks/useToast';
import {spacing} from '~theme/metrics';

const ToastOverlay = () => {
  const toast = useContext(ActiveToastContext);
  const {hideToast} = useToast();
  const isFocused = useIsFocused();

  if (!toast || !isFocused) {
    return null;
  }
  return (
    <View style={styles.overlay}>
      <Toast
        {...toast}
        onAction={() => {
          hideToast();
          toast.onAction();
        }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    bottom: spacing.gap,
    left: spacing.gutter,
    position: 'absolute',
    right: spacing.gutter,
  },
});

export default ToastOverlay;
