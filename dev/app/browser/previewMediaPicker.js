import { readPhoto, readSquarePhoto, readVideo } from './readLocalMedia';

function chooseFile(accept) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function pickMedia(accept, readMedia) {
  const file = await chooseFile(accept);
  if (!file) {
    return { status: 'cancelled' };
  }
  try {
    return { status: 'picked', media: await readMedia(file) };
  } catch {
    return { status: 'failed' };
  }
}

export const previewMediaPicker = {
  pickPhoto: () => pickMedia('image/*', readPhoto),
  takePhoto: () => pickMedia('image/*', readPhoto),
  pickVideo: () => pickMedia('video/*', readVideo),
  pickAvatar: () => pickMedia('image/*', readSquarePhoto),
};
