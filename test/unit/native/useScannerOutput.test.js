import {renderHook} from '@testing-library/react-native';
import useAndroidScannerOutput from '~native/camera/useScannerOutput.android';
import useIosScannerOutput from '~native/camera/useScannerOutput.ios';

// Each mock returns its options, so that a test can read them and call back.
jest.mock('react-native-vision-camera', () => ({
  useObjectOutput: options => options,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

const onFrame = jest.fn();

beforeEach(() => onFrame.mockClear());

describe('on Android', () => {
  const renderOutput = () =>
    renderHook(() => useAndroidScannerOutput({onFrame}));

  it('scans EAN-13, UPC-A and Code128', () => {
    expect(renderOutput().result.current.barcodeFormats).toEqual([
      'ean-13',
      'upc-a',
      'code-128',
    ]);
  });

  it('reports only the decoded barcodes of a frame', () => {
    const {result} = renderOutput();

    result.current.onBarcodeScanned([{rawValue: '050000463916'}, {}]);

    expect(onFrame).toHaveBeenCalledWith(['050000463916']);
  });

  it('reports a frame with no barcode', () => {
    renderOutput().result.current.onBarcodeScanned([]);

    expect(onFrame).toHaveBeenCalledWith([]);
  });

  it('keeps the identity of the format list between renders', () => {
    const {result, rerender} = renderOutput();
    const initialFormats = result.current.barcodeFormats;

    rerender();

    expect(result.current.barcodeFormats).toBe(initialFormats);
  });
});

describe('on iOS', () => {
  const renderOutput = () => renderHook(() => useIosScannerOutput({onFrame}));

  it('scans EAN-13, which includes UPC-A, and Code128', () => {
    expect(renderOutput().result.current.types).toEqual(['ean-13', 'code-128']);
  });

  it('reports only the decoded barcodes of a frame', () => {
    const {result} = renderOutput();

    result.current.onObjectsScanned([{value: '0050000463916'}, {}]);

    expect(onFrame).toHaveBeenCalledWith(['0050000463916']);
  });

  it('keeps the identity of the type list between renders', () => {
    const {result, rerender} = renderOutput();
    const initialTypes = result.current.types;

    rerender();

    expect(result.current.types).toBe(initialTypes);
  });
});
