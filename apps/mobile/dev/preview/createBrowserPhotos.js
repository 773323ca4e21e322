import { COACH_PHOTO_MAX_EDGE_PIXELS } from '@redstake/content';

function chooseFile() {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function encodeJpeg(file) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, COACH_PHOTO_MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

/** Creates a Photos service on the browser's file chooser. Its files last until the page reloads. */
export function createBrowserPhotos(controls) {
  const photosByFileName = new Map();
  return {
    async pick(source) {
      if (controls.get()[`${source}Permission`] === 'denied') return { status: 'denied' };
      const file = await chooseFile();
      if (!file) return { status: 'cancelled' };
      const fileName = `${crypto.randomUUID()}.jpg`;
      const blob = await encodeJpeg(file);
      photosByFileName.set(fileName, { blob, uri: URL.createObjectURL(blob) });
      return { status: 'picked', fileName };
    },
    getUri: (fileName) => photosByFileName.get(fileName)?.uri,
    getUploadPart: (fileName) => photosByFileName.get(fileName)?.blob,
    listFileNames: async () => [...photosByFileName.keys()],
    remove: async (fileName) => {
      photosByFileName.delete(fileName);
    },
  };
}
