import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import {StyleSheet} from 'react-native';
import IconButton from '~components/Common/IconButton';
import Header from '~components/Navigation/Header';
import ColorsContext from '~context/ColorsContext';
import {CAMERA_OVERLAY_COLOR, cameraColors} from '~theme/cameraColors';
import {radius} from '~theme/metrics';

/** The header of a scanner. Over the camera picture it is translucent. */
const ScannerHeader = ({
  hasCamera,
  isTorchOn,
  onToggleTorch,
  onTypeCode,
  actions,
  children,
  ...props
}) => (
  <Header
    style={hasCamera && styles.overlay}
    actions={
      <>
        <IconButton
          label="Type a code"
          icon={Keyboard}
          variant="header"
          onPress={onTypeCode}
        />
        {hasCamera && (
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            label="Torch"
            icon={Flashlight}
            variant={isTorchOn ? 'accent' : 'header'}
            onPress={onToggleTorch}
            style={styles.torch}
          />
        )}
        {actions}
      </>
    }
    {...props}>
    <ColorsContext value={cameraColors}>{children}</ColorsContext>
  </Header>
);

const styles = StyleSheet.create({
  overlay: {backgroundColor: CAMERA_OVERLAY_COLOR},
  torch: {borderRadius: radius.pill},
});

export default ScannerHeader;
