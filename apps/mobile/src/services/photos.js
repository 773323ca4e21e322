import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { pickImage } from './imagePicker';
import { saveResizedJpeg } from './imageResizer';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const ANDROID_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

const getUri = (fileName) => `file://${PHOTO_DIRECTORY}/${fileName}`;

/** Deletes `pickedUri`, and the second copy that the Android picker writes but does not report. */
async function removePickerFiles(pickedUri) {
  await unlink(pickedUri);
  const cachedFileNames = await readdir(CachesDirectoryPath);
  await Promise.all(
    cachedFileNames
      .filter((fileName) => fileName.startsWith(ANDROID_PICKER_FILE_PREFIX))
      .map((fileName) => unlink(`${CachesDirectoryPath}/${fileName}`)),
  );
}

/**
 * Stores photos by file name, because the iOS container path changes with each app update.
 * @type {import('../context/ServicesContext').Photos}
 */
export const photos = {
  async pick(source) {
    const { status, uri } = await pickImage(source);
    if (status !== 'picked') return { status };
    try {
      await mkdir(PHOTO_DIRECTORY);
      return { status, fileName: await saveResizedJpeg(uri, PHOTO_DIRECTORY) };
    } finally {
      // The system purges temporary files eventually, so a failure here must not lose the photo.
      await removePickerFiles(uri).catch(() => {});
    }
  },

  getUri,

  getUploadPart: (fileName) => ({ uri: getUri(fileName), name: 'photo.jpg', type: 'image/jpeg' }),

  async listFileNames() {
    return (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [];
  },

  async remove(fileName) {
    const uri = getUri(fileName);
    if (await exists(uri)) await unlink(uri);
  },
};
