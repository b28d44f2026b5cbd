import TextRecognition from '@react-native-ml-kit/text-recognition';
import { act, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { phoneScanner } from '../../src/services/scanning/phoneScanner';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const LINE = { text: '76-543-21', frame: { left: 1, top: 2, width: 3, height: 4 } };
const CAPTURE_MS = 300;
const takePicture = jest.spyOn(CameraView.prototype, 'takePictureAsync');
const crop = jest.fn();
/** Files that exist and native images that are not released. */
const held = new Set();

function nativeRef(members) {
  const ref = { ...members, release: () => held.delete(ref) };
  held.add(ref);
  return ref;
}

function cachedFile(name) {
  held.add(`file:///cache/${name}`);
  return { uri: `file:///cache/${name}` };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  held.clear();
  takePicture.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, CAPTURE_MS));
    return nativeRef({ width: 1080, height: 1920 });
  });
  const renderAsync = async () => nativeRef({ saveAsync: async () => cachedFile('crop.jpg') });
  ImageManipulator.manipulate.mockImplementation(() => nativeRef({ crop, renderAsync }));
  File.mockImplementation((uri) => ({ delete: () => held.delete(uri) }));
  TextRecognition.recognize.mockResolvedValue({ blocks: [{ lines: [LINE] }] });
});

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const cameraProps = () => screen.UNSAFE_getByType(CameraView).props;
const becomeReady = () => act(() => cameraProps().onCameraReady());

function mountCamera() {
  const listeners = { onText: jest.fn(), onFailure: jest.fn() };
  render(
    <phoneScanner.Camera
      view={{ width: 400, height: 960 }}
      frame={{ left: 100, top: 400, width: 200, height: 40 }}
      {...listeners}
    />,
  );
  return listeners;
}

function startCamera() {
  const listeners = mountCamera();
  becomeReady();
  return listeners;
}

test('takes no picture before the camera is ready', async () => {
  mountCamera();
  await wait(2000);
  expect(takePicture).not.toHaveBeenCalled();
});

test("reads the frame's crop of a silent still", async () => {
  const { onText } = startCamera();
  await wait(CAPTURE_MS);
  expect(takePicture).toHaveBeenCalledWith({ pictureRef: true, shutterSound: false });
  expect(crop).toHaveBeenCalledWith({ originX: 308, originY: 740, width: 464, height: 200 });
  expect(onText).toHaveBeenCalledWith([LINE]);
});

test('never overlaps captures, even when "ready" comes twice', async () => {
  startCamera();
  becomeReady();
  await wait(CAPTURE_MS - 1);
  expect(takePicture).toHaveBeenCalledTimes(1);
});

test('stops when it is unmounted in mid-capture, and leaves nothing behind', async () => {
  const { onText } = startCamera();
  screen.unmount();
  await wait(5000);
  expect(takePicture).toHaveBeenCalledTimes(1);
  expect(onText).not.toHaveBeenCalled();
  expect(held.size).toBe(0);
});

test('leaves nothing behind when recognition fails', async () => {
  TextRecognition.recognize.mockRejectedValue(new Error('failed'));
  startCamera();
  await wait(CAPTURE_MS);
  expect(TextRecognition.recognize).toHaveBeenCalledWith('file:///cache/crop.jpg');
  expect(held.size).toBe(0);
});

test('rides out a failed capture', async () => {
  takePicture.mockRejectedValueOnce(new Error('busy'));
  const { onText } = startCamera();
  await wait(1000);
  expect(onText).toHaveBeenCalledWith([LINE]);
});

test.each([
  ['keep failing', () => Promise.reject(new Error('broken'))],
  ['never settle', () => new Promise(() => {})],
])('reports a camera whose captures %s', async (_, capture) => {
  takePicture.mockImplementation(capture);
  const { onFailure } = startCamera();
  await wait(30_000);
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('reports a camera that does not start', () => {
  const { onFailure } = mountCamera();
  cameraProps().onMountError({ message: 'in use' });
  expect(onFailure).toHaveBeenCalled();
});

test("reads a saved photo, and deletes the picker's copy", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [cachedFile('picked.jpg')],
  });
  expect(await phoneScanner.readSavedPhoto()).toEqual([LINE]);
  expect(held.size).toBe(0);
});

test('gives nothing when no photo is picked', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await phoneScanner.readSavedPhoto()).toBeNull();
});
