import { fetchBlob } from './fetchBlob';

async function uploadFile({ url, token, uri, mimeType, signal, onProgress }) {
  const formData = new FormData();
  formData.append(
    'file',
    new File([await fetchBlob(uri)], 'upload', { type: mimeType }),
  );
  signal?.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress?.({ sentByteCount: loaded, totalByteCount: total });
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error('Upload connection failed'));
    request.onabort = () => reject(signal.reason);
    signal?.addEventListener('abort', () => request.abort());
    request.open('POST', url);
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.send(formData);
  });
}

export const previewUploader = { uploadFile };
