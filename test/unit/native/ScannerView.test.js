import {act, fireEvent, render, screen} from '@testing-library/react-native';
import ScannerView from '~native/camera/ScannerView';

const mockSetTorchMode = jest.fn();

jest.mock('react-native-vision-camera', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  return {
    Camera: ({ref, ...props}) => {
      useImperativeHandle(ref, () => ({
        controller: {setTorchMode: mockSetTorchMode},
      }));
      return <View testID="camera" {...props} />;
    },
    useObjectOutput: () => 'scanner output',
  };
});

const getCamera = () => screen.getByTestId('camera');

const emitCameraEvent = (eventName, payload) =>
  act(async () => fireEvent(getCamera(), eventName, payload));

beforeEach(() => mockSetTorchMode.mockReset().mockResolvedValue());

it('attaches the scanner output to the back camera', () => {
  render(<ScannerView isActive />);

  expect(getCamera().props).toMatchObject({
    device: 'back',
    outputs: ['scanner output'],
  });
});

it('stops the session while isActive is false', () => {
  render(<ScannerView isActive={false} />);

  expect(getCamera().props.isActive).toBe(false);
});

it('does not set the torch before the session runs', () => {
  render(<ScannerView isActive isTorchOn />);

  expect(mockSetTorchMode).not.toHaveBeenCalled();
});

it('sets the torch when isTorchOn changes', async () => {
  render(<ScannerView isActive isTorchOn />);
  await emitCameraEvent('started');

  screen.rerender(<ScannerView isActive isTorchOn={false} />);

  expect(mockSetTorchMode.mock.calls).toEqual([['on'], ['off']]);
});

it('turns the torch on again after the session restarts', async () => {
  render(<ScannerView isActive isTorchOn />);
  await emitCameraEvent('started');
  await emitCameraEvent('stopped');

  await emitCameraEvent('started');

  expect(mockSetTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

it('does not report a missing torch as a camera error', async () => {
  mockSetTorchMode.mockRejectedValue(new Error('No flash unit'));
  const onError = jest.fn();
  render(<ScannerView isActive isTorchOn onError={onError} />);

  await emitCameraEvent('started');

  expect(onError).not.toHaveBeenCalled();
});

it('reports a session error', () => {
  const onError = jest.fn();
  const error = new Error('No CameraDevice exists');
  render(<ScannerView isActive onError={onError} />);

  getCamera().props.onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
