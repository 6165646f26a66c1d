import {useEffect, useRef, useState} from 'react';
import {Camera} from 'react-native-vision-camera';
// eslint-disable-next-line import/no-unresolved -- Metro picks the .android.js or .ios.js file.
import useScannerOutput from './useScannerOutput';

const ScannerView = ({isActive, isTorchOn, onFrame, onError, style}) => {
  const cameraRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);
  const scannerOutput = useScannerOutput({onFrame, onError});

  // Not the torchMode prop, which sends a rejection to onError. Android rejects
  // until the session runs, and a phone without a torch can still scan.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => {});
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      device="back"
      isActive={isActive}
      onError={onError}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      orientationSource="interface"
      outputs={[scannerOutput]}
      ref={cameraRef}
      style={style}
    />
  );
};

export default ScannerView;
