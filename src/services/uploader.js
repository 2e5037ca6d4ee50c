import { File, UploadType } from 'expo-file-system';

/** @type {import('./types').Uploader} */
export const uploader = {
  async uploadFile({ url, token, uri, mimeType, signal, onProgress }) {
    const { status, body } = await new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType,
      headers: { Authorization: `Bearer ${token}` },
      // An iOS background session waits for a lost connection instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress?.({ sentByteCount: bytesSent, totalByteCount: totalBytes }),
    });
    return { status, body };
  },
};
