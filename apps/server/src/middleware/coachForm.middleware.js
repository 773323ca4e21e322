import { promisify } from 'node:util';
import { COACH_PHOTO_MAX_BYTES } from '@redstake/content';
import multer from 'multer';
import { ApiError } from '../lib/errors.js';

const FIELD_MAX_BYTES = 32 * 1024;
const FORM_MAX_BYTES = COACH_PHOTO_MAX_BYTES + 2 * FIELD_MAX_BYTES;

const readForm = promisify(
  multer({
    storage: multer.memoryStorage(),
    limits: { files: 1, fileSize: COACH_PHOTO_MAX_BYTES, fields: 8, fieldSize: FIELD_MAX_BYTES },
  }).single('photo'),
);

function createPhotoSizeError() {
  return new ApiError('PHOTO_TOO_LARGE', `photo exceeds maxBytes=${COACH_PHOTO_MAX_BYTES}`);
}

/** Reads the multipart fields into `request.body`, and the photo into memory as `request.file`. */
export async function parseCoachForm(request, response, next) {
  // A declared length allows the refusal before the upload has arrived.
  if (Number(request.get('Content-Length')) > FORM_MAX_BYTES) throw createPhotoSizeError();
  try {
    await readForm(request, response);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') throw createPhotoSizeError();
    throw new ApiError('INVALID_REQUEST', `invalid multipart body: ${error.message}`);
  }
  // Multipart fields are strings, and the validator does not coerce bodies.
  const offsetField = request.body?.utcOffsetMinutes;
  if (typeof offsetField === 'string' && offsetField.trim()) {
    request.body.utcOffsetMinutes = Number(offsetField);
  }
  next();
}
