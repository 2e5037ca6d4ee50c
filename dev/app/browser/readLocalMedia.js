const MAX_PHOTO_SIZE_PX = 2048;

function describeBlob(blob) {
  return {
    uri: URL.createObjectURL(blob),
    mimeType: blob.type,
    byteCount: blob.size,
  };
}

async function encodePhoto(bitmap) {
  const scale = Math.min(
    1,
    MAX_PHOTO_SIZE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return { mediaType: 'photo', ...describeBlob(blob), durationSeconds: null };
}

export async function readPhoto(blob) {
  return encodePhoto(await createImageBitmap(blob));
}

export async function readSquarePhoto(blob) {
  const bitmap = await createImageBitmap(blob);
  const size = Math.min(bitmap.width, bitmap.height);
  const left = (bitmap.width - size) / 2;
  const top = (bitmap.height - size) / 2;
  return encodePhoto(await createImageBitmap(bitmap, left, top, size, size));
}

export async function readVideo(blob) {
  const file = describeBlob(blob);
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onloadedmetadata = resolve;
    video.onerror = () => reject(new Error(video.error.message));
    video.src = file.uri;
  });
  return {
    mediaType: 'video',
    ...file,
    durationSeconds: Math.floor(video.duration),
  };
}
