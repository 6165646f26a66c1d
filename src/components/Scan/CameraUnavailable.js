import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Button from '~components/Common/Button';
import EmptyView from '~components/Common/EmptyView';

const PURPOSE =
  'Ferrule uses the camera to read barcodes, and saves no photos.';

/** Explains why `camera`, the result of useCamera, cannot scan. */
const CameraUnavailable = ({camera, onTypeCode}) => {
  const settingsAction = {label: 'Open settings', onPress: camera.openSettings};
  const {hasSettingsLink, ...content} = {
    undetermined: {
      icon: Camera,
      title: 'Allow the camera to scan',
      message: PURPOSE,
      action: {label: 'Allow camera', onPress: camera.requestPermission},
      hasSettingsLink: true,
    },
    denied: {
      icon: CameraOff,
      title: 'Camera access is off',
      message: `${PURPOSE} Turn it on in Settings.`,
      action: settingsAction,
    },
    failed: {
      icon: CameraOff,
      tone: 'error',
      title: "Couldn't start the camera",
      message: 'Close any other app that is using it, then try again.',
      action: {label: 'Retry', onPress: camera.clearFailure},
    },
  }[camera.status];

  return (
    <EmptyView {...content}>
      {hasSettingsLink && (
        <Button {...settingsAction} variant="plain" isCompact />
      )}
      <Button
        label="Type a code instead"
        variant="plain"
        isCompact
        onPress={onTypeCode}
      />
    </EmptyView>
  );
};

export default CameraUnavailable;
