import { createFakeId } from './createFakeId';

export function createFakeDraftFiles() {
  const files = new Map();

  return {
    async saveFile(uri) {
      const fileName = `${createFakeId()}.${uri.split('.').at(-1)}`;
      files.set(fileName, uri);
      return fileName;
    },
    getFileUri: (fileName) => `file:///documents/drafts/${fileName}`,
    async deleteFile(fileName) {
      files.delete(fileName);
    },
    async deleteAllFiles() {
      files.clear();
    },

    /** Maps each saved file name to the URI that it was saved from. */
    files,
  };
}
