/** Creates a Photos service whose picker returns a new file unless its permission is denied. */
export function createMemoryPhotos(controls) {
  const fileNames = new Set();
  let pickCount = 0;
  const getUri = (fileName) => `file:///photos/${fileName}`;
  return {
    async pick(source) {
      if (controls.get()[`${source}Permission`] === 'denied') return { status: 'denied' };
      pickCount += 1;
      const fileName = `photo-${pickCount}.jpg`;
      fileNames.add(fileName);
      return { status: 'picked', fileName };
    },
    getUri,
    getUploadPart: (fileName) => ({ uri: getUri(fileName), name: fileName, type: 'image/jpeg' }),
    listFileNames: async () => [...fileNames],
    remove: async (fileName) => {
      fileNames.delete(fileName);
    },
  };
}
