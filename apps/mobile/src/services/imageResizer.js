import ImageResizer from '@bam.tech/react-native-image-resizer';
import { COACH_PHOTO_MAX_EDGE_PIXELS } from '@redstake/content';

const JPEG_QUALITY = 80;
// The resizer applies the EXIF orientation itself.
const ROTATION_DEGREES = 0;
const KEEPS_METADATA = false;

/**
 * Re-encodes the image at `uri` as a JPEG of at most 1600 px without EXIF data, and resolves to its
 * file name. `outputDirectory` must exist.
 */
export async function saveResizedJpeg(uri, outputDirectory) {
  const { name } = await ImageResizer.createResizedImage(
    uri,
    COACH_PHOTO_MAX_EDGE_PIXELS,
    COACH_PHOTO_MAX_EDGE_PIXELS,
    'JPEG',
    JPEG_QUALITY,
    ROTATION_DEGREES,
    outputDirectory,
    KEEPS_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return name;
}
