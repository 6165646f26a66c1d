import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import {StyleSheet} from 'react-native';
import IconButton from '~components/Common/IconButton';
import Header from '~components/Navigation/Header';
import ColorsContext from '~context/ColorsContext';
import useColors from '~hooks/useColors';
import {darkColors} from '~theme/colors';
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
}) => {
  const colors = useColors();
  return (
    <Header
      style={hasCamera && {backgroundColor: colors.scrim}}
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
      {/* The controls sit on a dark ground in both colour schemes. */}
      <ColorsContext value={darkColors}>{children}</ColorsContext>
    </Header>
  );
};

const styles = StyleSheet.create({
  torch: {borderRadius: radius.pill},
});

export default ScannerHeader;
