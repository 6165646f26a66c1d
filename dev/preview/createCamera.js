import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {StyleSheet, Text, View} from 'react-native';

const FRAME_INTERVAL_MS = 80;

/** Creates a camera that reports the device's `visibleCode` in each frame. */
const createCamera = device => {
  const ScannerView = ({isActive, isTorchOn, onFrame, onError, style}) => {
    const {visibleCode, isCameraBusy} = useSyncExternalStore(
      device.subscribe,
      device.getState,
    );
    const emitFrame = useEffectEvent(() => onFrame([visibleCode]));
    const emitError = useEffectEvent(() => onError(new Error('Camera in use')));

    useEffect(() => {
      if (isCameraBusy) {
        emitError();
      }
    }, [isCameraBusy]);

    useEffect(() => {
      if (!isActive || !visibleCode) {
        return undefined;
      }
      const timer = setInterval(() => emitFrame(), FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isActive, visibleCode]);

    return (
      <View aria-hidden style={[styles.scene, isTorchOn && styles.lit, style]}>
        {visibleCode && <Text style={styles.label}>{visibleCode}</Text>}
      </View>
    );
  };

  return {
    ScannerView,
    getPermission: async () => device.getState().cameraPermission,
    requestPermission: async () => {
      const {cameraPermission, promptAnswer} = device.getState();
      if (cameraPermission === 'undetermined') {
        device.setState({cameraPermission: promptAnswer});
      }
      return device.getState().cameraPermission;
    },
  };
};

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    backgroundColor: '#22272F',
    justifyContent: 'center',
  },
  lit: {backgroundColor: '#3F4753'},
  label: {backgroundColor: 'white', fontFamily: 'monospace', padding: 24},
});

export default createCamera;
