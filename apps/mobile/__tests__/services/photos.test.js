import { basename, dirname } from 'node:path';
import { Platform } from 'react-native';
import {
  CACHE_DIRECTORY,
  createNativeError,
  DOCUMENT_DIRECTORY,
  nativeModules,
} from './nativeModules';
import { photos } from '../../src/services/photos';

const { ImagePicker, ImageResizer, ReactNativeFs, RNPermissions } = nativeModules;
const PHOTO_DIRECTORY = `${DOCUMENT_DIRECTORY}/photos`;
const PICKED_PATH = `${CACHE_DIRECTORY}/rn_image_picker_lib_temp_1.jpg`;
const RESIZED_NAME = '0b9d6c1e.JPEG';
const RESIZED_PATH = `${PHOTO_DIRECTORY}/${RESIZED_NAME}`;

let existingPaths;

function assertPathExists(path) {
  if (!existingPaths.has(path)) {
    throw createNativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
  }
}

function mockFileSystem() {
  existingPaths = new Set([CACHE_DIRECTORY, PICKED_PATH]);
  ReactNativeFs.exists.mockImplementation(async (path) => existingPaths.has(path));
  ReactNativeFs.mkdir.mockImplementation(async (path) => existingPaths.add(path));
  ReactNativeFs.unlink.mockImplementation(async (path) => {
    assertPathExists(path);
    existingPaths.delete(path);
  });
  ReactNativeFs.readDir.mockImplementation(async (directory) => {
    assertPathExists(directory);
    const paths = [...existingPaths].filter((path) => dirname(path) === directory);
    return paths.map((path) => ({ name: basename(path), path }));
  });
  ImageResizer.createResizedImage.mockImplementation(async () => {
    // The Android resizer does not create its output directory.
    assertPathExists(PHOTO_DIRECTORY);
    assertPathExists(PICKED_PATH);
    existingPaths.add(RESIZED_PATH);
    return { name: RESIZED_NAME, path: RESIZED_PATH, uri: `file://${RESIZED_PATH}` };
  });
}

function mockPickerResponse(response) {
  ImagePicker.launchCamera.mockImplementation((options, callback) => callback(response));
  ImagePicker.launchImageLibrary.mockImplementation((options, callback) => callback(response));
}

function mockPickedImage({ width = 4032, height = 3024 } = {}) {
  mockPickerResponse({
    assets: [{ uri: `file://${PICKED_PATH}`, type: 'image/jpeg', width, height }],
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockFileSystem();
  mockPickedImage();
});

describe('picking a photo', () => {
  it.each(['camera', 'library'])('returns only the file name for the %s', async (source) => {
    await expect(photos.pick(source)).resolves.toEqual({
      status: 'picked',
      fileName: RESIZED_NAME,
    });
  });

  it.each([
    { width: 4032, height: 3024 },
    { width: 640, height: 480 },
  ])('re-encodes a $width px photo as a JPEG of at most 1600 px without EXIF', async (size) => {
    mockPickedImage(size);

    await photos.pick('library');

    const [uri, width, height, format, , mode, onlyScaleDown, rotation, outputPath, keepMeta] =
      ImageResizer.createResizedImage.mock.lastCall;
    expect({
      uri,
      width,
      height,
      format,
      mode,
      onlyScaleDown,
      rotation,
      outputPath,
      keepMeta,
    }).toEqual({
      uri: `file://${PICKED_PATH}`,
      width: 1600,
      height: 1600,
      format: 'JPEG',
      mode: 'contain',
      onlyScaleDown: true,
      rotation: 0,
      outputPath: PHOTO_DIRECTORY,
      keepMeta: false,
    });
  });

  it('reports a dismissed picker as cancelled', async () => {
    mockPickerResponse({ didCancel: true });

    await expect(photos.pick('library')).resolves.toEqual({ status: 'cancelled' });
  });

  it.each(['permission', 'camera_unavailable'])(
    'reports errorCode=%s as denied',
    async (errorCode) => {
      mockPickerResponse({ errorCode });

      await expect(photos.pick('camera')).resolves.toEqual({ status: 'denied' });
    },
  );

  it('rejects on any other picker error', async () => {
    mockPickerResponse({ errorCode: 'others', errorMessage: 'Unsupported file type' });

    await expect(photos.pick('library')).rejects.toThrow('Unsupported file type');
  });
});

describe('permissions', () => {
  it.each(['blocked', 'unavailable'])(
    'keeps the iOS camera closed when it is %s',
    async (status) => {
      RNPermissions.request.mockResolvedValueOnce(status);

      await expect(photos.pick('camera')).resolves.toEqual({ status: 'denied' });
      expect(RNPermissions.request).toHaveBeenCalledWith('ios.permission.CAMERA');
      expect(ImagePicker.launchCamera).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['android', 'camera', ImagePicker.launchCamera],
    ['android', 'library', ImagePicker.launchImageLibrary],
    ['ios', 'library', ImagePicker.launchImageLibrary],
  ])('opens the %s %s without a request', async (platform, source, launchPicker) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await photos.pick(source);

    expect(launchPicker).toHaveBeenCalled();
    expect(RNPermissions.request).not.toHaveBeenCalled();
  });
});

describe('temporary files', () => {
  it('deletes both copies that the Android picker writes, and no other cached file', async () => {
    const otherPath = `${CACHE_DIRECTORY}/http-cache`;
    existingPaths.add(otherPath).add(`${CACHE_DIRECTORY}/rn_image_picker_lib_temp_2.jpg`);

    await photos.pick('library');

    expect([...existingPaths].filter((path) => dirname(path) === CACHE_DIRECTORY)).toEqual([
      otherPath,
    ]);
  });

  it('deletes the original when resizing fails', async () => {
    const error = createNativeError('EUNSPECIFIED', 'Unable to load source image from path');
    ImageResizer.createResizedImage.mockRejectedValueOnce(error);

    await expect(photos.pick('library')).rejects.toBe(error);
    expect(existingPaths).not.toContain(PICKED_PATH);
  });

  it('returns the photo when deleting the original fails', async () => {
    ReactNativeFs.unlink.mockRejectedValueOnce(
      createNativeError('EUNSPECIFIED', 'File does not exist'),
    );

    await expect(photos.pick('library')).resolves.toMatchObject({ status: 'picked' });
  });
});

describe('stored photos', () => {
  it('lists none before the directory exists', async () => {
    await expect(photos.listFileNames()).resolves.toEqual([]);
  });

  it('lists a picked photo', async () => {
    await photos.pick('library');

    await expect(photos.listFileNames()).resolves.toEqual([RESIZED_NAME]);
  });

  it('removes a photo by file name', async () => {
    await photos.pick('library');

    await photos.remove(RESIZED_NAME);

    await expect(photos.listFileNames()).resolves.toEqual([]);
  });

  it('ignores the removal of a missing photo', async () => {
    await expect(photos.remove(RESIZED_NAME)).resolves.toBeUndefined();
  });

  it('describes an upload as a JPEG in the current container', () => {
    expect(photos.getUploadPart(RESIZED_NAME)).toEqual({
      uri: `file://${RESIZED_PATH}`,
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });
});
