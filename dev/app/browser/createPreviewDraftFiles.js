import { createFakeId } from '../fakes/createFakeId';

import { fetchBlob } from './fetchBlob';

const STORE_NAME = 'files';

function awaitRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase() {
  const request = indexedDB.open('preview.draftFiles');
  request.onupgradeneeded = () =>
    request.result.createObjectStore(STORE_NAME, { keyPath: 'fileName' });
  return awaitRequest(request);
}

/** Keeps the files in IndexedDB. `getFileUri` is synchronous, so `loadFiles` must finish first. */
export function createPreviewDraftFiles() {
  const databasePromise = openDatabase();
  const urisByFileName = new Map();

  async function runRequest(createRequest) {
    const transaction = (await databasePromise).transaction(
      STORE_NAME,
      'readwrite',
    );
    return awaitRequest(createRequest(transaction.objectStore(STORE_NAME)));
  }

  function registerFile({ fileName, blob }) {
    urisByFileName.set(fileName, URL.createObjectURL(blob));
  }

  return {
    async saveFile(uri) {
      const file = { fileName: createFakeId(), blob: await fetchBlob(uri) };
      await runRequest((store) => store.put(file));
      registerFile(file);
      return file.fileName;
    },
    getFileUri: (fileName) => urisByFileName.get(fileName),
    async deleteFile(fileName) {
      await runRequest((store) => store.delete(fileName));
    },
    async deleteAllFiles() {
      await runRequest((store) => store.clear());
    },

    async loadFiles() {
      const files = await runRequest((store) => store.getAll());
      files.forEach(registerFile);
    },
  };
}
