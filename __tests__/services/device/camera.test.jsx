import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { createCamera } from '../../../services/device/createCamera.jsx';
import { FRAME_SIZE } from '../../../services/face/frameFormat.js';

const FRAME_URI = 'file:///cache/ImageManipulator/frame.jpg';
const FRAME_BYTES = Uint8Array.of(0xff, 0xd8);

const mockFiles = new Map();
const mockCameraView = { props: null, takePictureAsync: jest.fn() };

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref ?? (() => {}), () => Object.assign(mockCameraView, { props }));
      return null;
    },
  };
});
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(uri) {
    return { bytes: () => mockFiles.get(uri)(), delete: () => mockFiles.delete(uri) };
  },
  Directory: function Directory(...segments) {
    const uris = [...mockFiles.keys()].filter((uri) => uri.startsWith(segments.join('/')));
    return { exists: uris.length > 0, delete: () => uris.forEach((uri) => mockFiles.delete(uri)) };
  },
}));

beforeEach(() => mockFiles.clear());

test.each([
  ['granted', { status: 'granted', canAskAgain: true }],
  ['undetermined', { status: 'undetermined', canAskAgain: true }],
  ['denied', { status: 'denied', canAskAgain: true }],
  ['blocked', { status: 'denied', canAskAgain: false }],
])('reports the permission as %s for %j', async (expectedState, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  expect(await createCamera().getPermission()).toBe(expectedState);
});

test('deletes a frame left by an earlier run, and no other file', () => {
  mockFiles.set(FRAME_URI).set('file:///cache/report.csv');
  createCamera();
  expect([...mockFiles.keys()]).toEqual(['file:///cache/report.csv']);
});

test('reports a QR code once while it stays in view', () => {
  const { QrScanner } = createCamera();
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} />);
  for (const data of ['A', 'A', 'B']) mockCameraView.props.onBarcodeScanned({ type: 'qr', data });
  expect(onScan.mock.calls).toEqual([['A'], ['B']]);
});

describe('capturing a frame', () => {
  let picture;
  let context;
  let frame;

  function captureFrame({ readFile = async () => FRAME_BYTES } = {}) {
    picture = { width: 1600, height: 1200, release: jest.fn() };
    frame = {
      async saveAsync() {
        mockFiles.set(FRAME_URI, readFile);
        return { uri: FRAME_URI };
      },
      release: jest.fn(),
    };
    context = {
      crop: jest.fn().mockReturnThis(),
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => frame,
      release: jest.fn(),
    };
    mockCameraView.takePictureAsync.mockResolvedValue(picture);
    ImageManipulator.manipulate.mockReturnValue(context);

    const { FacePreview } = createCamera();
    const onReady = jest.fn();
    render(<FacePreview facing="front" onReady={onReady} />);
    mockCameraView.props.onCameraReady();
    return onReady.mock.lastCall[0].captureFrame();
  }

  test('returns the bytes and leaves no file', async () => {
    expect(await captureFrame()).toBe(FRAME_BYTES);
    expect(mockFiles.size).toBe(0);
  });

  test('leaves no file when reading it fails', async () => {
    const readFile = () => Promise.reject(new Error('I/O error'));
    await expect(captureFrame({ readFile })).rejects.toThrow('I/O error');
    expect(mockFiles.size).toBe(0);
  });

  test('takes the photo silently and in memory', async () => {
    await captureFrame();
    expect(mockCameraView.takePictureAsync).toHaveBeenLastCalledWith({
      pictureRef: true,
      shutterSound: false,
    });
  });

  test('crops the square around the oval', async () => {
    await captureFrame();
    expect(context.crop).toHaveBeenCalledWith({
      originX: 320,
      originY: 120,
      width: 960,
      height: 960,
    });
  });

  test('scales down by at most half at each step', async () => {
    await captureFrame();
    expect(context.resize.mock.calls.map(([{ width }]) => width)).toEqual([480, 240, FRAME_SIZE]);
  });

  test('releases every native image', async () => {
    await captureFrame();
    for (const { release } of [picture, context, frame]) expect(release).toHaveBeenCalledTimes(1);
  });
});
