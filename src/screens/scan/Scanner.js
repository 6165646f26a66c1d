import {useFocusEffect, useNavigation} from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useCallback, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Notice from '~components/Common/Notice';
import CameraUnavailable from '~components/Scan/CameraUnavailable';
import MatchSheet from '~components/Scan/MatchSheet';
import TypedCodeSheet from '~components/Scan/TypedCodeSheet';
import Viewfinder from '~components/Scan/Viewfinder';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {isGtin} from '~domain/barcodes';
import useAdapters from '~hooks/useAdapters';
import useBottomInset from '~hooks/useBottomInset';
import useCamera from '~hooks/useCamera';
import useCodeLookup from '~hooks/useCodeLookup';
import useContinuousScan from '~hooks/useContinuousScan';
import useFrameReader from '~hooks/useFrameReader';
import {useIsModalOpen} from '~hooks/useModalQueue';
import {spacing} from '~theme/metrics';
import ScannerHeader from './ScannerHeader';
import ScanResult from './ScanResult';

/**
 * A scan opens its product or, if `isContinuous`, adds it to the list `listId`
 * (null is the current order). `onSearch(text)` follows "Product not found".
 */
const Scanner = ({isContinuous, listId, headerProps, onSearch}) => {
  const navigation = useNavigation();
  const {ScannerView} = useAdapters().camera;
  const bottomInset = useBottomInset();
  const camera = useCamera();
  const isModalOpen = useIsModalOpen();
  const continuousScan = useContinuousScan(listId);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);

  const openProduct = product =>
    navigation.navigate('Product', {productId: product.id});

  const handleProduct = product => {
    if (isContinuous) {
      continuousScan.addProduct(product);
    } else {
      // The same label must scan again after going back.
      allowRepeat();
      openProduct(product);
    }
  };

  const {lookup, lookUpCode, clearLookup} = useCodeLookup(handleProduct);
  const isLookingUp = lookup?.status === 'pending';
  const isChoosing = lookup?.status === 'found';
  const {readFrame, allowRepeat} = useFrameReader(
    camera.isVisible && !(isModalOpen || isLookingUp || isChoosing),
    lookUpCode,
  );

  // A late response must not act on another screen, or in another mode.
  useFocusEffect(useCallback(() => clearLookup, [clearLookup]));
  useEffect(() => clearLookup, [clearLookup, isContinuous, listId]);

  const openTypedCode = () => {
    clearLookup();
    setIsTyping(true);
  };

  const hasCamera = ['pending', 'granted'].includes(camera.status);
  return (
    <ScreenLayout background={hasCamera ? 'header' : 'background'}>
      {camera.status === 'granted' && (
        <ScannerView
          isActive={camera.isVisible}
          isTorchOn={isTorchOn}
          onFrame={readFrame}
          onError={camera.reportFailure}
          style={[StyleSheet.absoluteFill, {bottom: -bottomInset}]}
        />
      )}
      <ScannerHeader
        hasCamera={hasCamera}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onTypeCode={openTypedCode}
        {...headerProps}
      />
      {hasCamera ? (
        <Viewfinder isBusy={isLookingUp} />
      ) : (
        <CameraUnavailable camera={camera} onTypeCode={openTypedCode} />
      )}
      {isLookingUp && !hasCamera && (
        <Notice
          tone="info"
          icon={ScanBarcode}
          message="Looking it up…"
          style={styles.notice}
        />
      )}
      <ScanResult
        lookup={lookup}
        continuousScan={isContinuous ? continuousScan : null}
        onOpen={openProduct}
        // The search would not find an unknown barcode either.
        onSearch={() => onSearch(isGtin(lookup.code) ? '' : lookup.code)}
        onRetry={() => lookUpCode(lookup.code)}
        onDismiss={clearLookup}
      />
      {isChoosing && (
        <MatchSheet
          code={lookup.code}
          products={lookup.products}
          onClosed={product => {
            clearLookup();
            if (product) {
              handleProduct(product);
            }
          }}
        />
      )}
      {isTyping && (
        <TypedCodeSheet
          submitLabel={isContinuous ? 'Add product' : 'Find product'}
          onClosed={code => {
            setIsTyping(false);
            if (code) {
              lookUpCode(code);
            }
          }}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  notice: {margin: spacing.gutter},
});

export default Scanner;
