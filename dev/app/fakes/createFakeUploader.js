/** An upload stays pending until one of its `emit` methods, or the `setHandler` result, ends it. */
export function createFakeUploader(network) {
  const uploads = [];
  let uploadHandler = null;

  function uploadFile(request) {
    return new Promise((resolve, reject) => {
      const upload = {
        request,
        emitProgress: (sentByteCount, totalByteCount) =>
          request.onProgress?.({ sentByteCount, totalByteCount }),
        emitResponse: ({ status, body = '' }) =>
          resolve({
            status,
            body: typeof body === 'string' ? body : JSON.stringify(body),
          }),
        emitNetworkError: () => reject(new Error('Upload connection failed')),
      };
      const rejectAsAborted = () => reject(new Error('Upload was aborted'));

      if (request.signal?.aborted) {
        rejectAsAborted();
      } else if (!network.isOnline()) {
        upload.emitNetworkError();
      } else {
        uploads.push(upload);
        request.signal?.addEventListener('abort', rejectAsAborted);
        if (uploadHandler) {
          Promise.resolve(uploadHandler(request)).then(
            upload.emitResponse,
            reject,
          );
        }
      }
    });
  }

  return {
    uploadFile,

    uploads,
    getLatest: () => uploads.at(-1),
    /** `handler(request)` returns the `{ status, body }` of each later upload; null removes it. */
    setHandler(handler) {
      uploadHandler = handler;
    },
  };
}
