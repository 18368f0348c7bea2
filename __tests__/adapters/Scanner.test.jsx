import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useCameraDevice } from 'react-native-vision-camera';

import { Scanner } from '../../src/adapters/scanner/Scanner';

// Each output hook returns its options, so that a test can call their callbacks.
jest.mock('react-native-vision-camera', () => {
  const { View } = require('react-native');
  return {
    Camera: props => <View testID="camera" {...props} />,
    isScannedCode: object => 'value' in object,
    useCameraDevice: jest.fn(),
    useObjectOutput: options => options,
  };
});
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

const getCamera = () => screen.getByTestId('camera');

function emitFrame(texts) {
  const [output] = getCamera().props.outputs;
  if (Platform.OS === 'ios') {
    output.onObjectsScanned(texts.map(value => ({ value })));
  } else {
    output.onBarcodeScanned(texts.map(rawValue => ({ rawValue })));
  }
}

beforeEach(() => {
  focusManager.setFocused(true);
  useCameraDevice.mockReturnValue({ hasTorch: true });
});

test('the first readable code of a frame is reported', () => {
  const onScan = jest.fn();
  render(<Scanner isActive onScan={onScan} />);

  emitFrame([undefined, 'app:FIRST', 'app:SECOND']);

  expect(onScan.mock.calls).toEqual([['app:FIRST']]);
});

test('an inactive scanner reports nothing', () => {
  const onScan = jest.fn();
  render(<Scanner isActive={false} onScan={onScan} />);

  emitFrame(['app:CODE']);

  expect(onScan).not.toHaveBeenCalled();
});

test('the camera stops in the background', () => {
  render(<Scanner isActive />);

  act(() => focusManager.setFocused(false));

  expect(getCamera().props.isActive).toBe(false);
});

test('the torch is left unset until the camera has started', () => {
  render(<Scanner isActive isTorchOn />);

  expect(getCamera().props.torchMode).toBeUndefined();
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch=%s, the torch mode becomes %s', (hasTorch, expected) => {
  useCameraDevice.mockReturnValue({ hasTorch });
  render(<Scanner isActive isTorchOn />);

  fireEvent(getCamera(), 'started');

  expect(getCamera().props.torchMode).toBe(expected);
});
