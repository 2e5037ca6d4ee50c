import { buildLocalPhoto, buildLocalVideo } from './buildLocalMedia';
import { createNextResult } from './createNextResult';

export function createFakeMediaPicker() {
  const { setResult, takeResult } = createNextResult();
  const pickPhoto = () =>
    takeResult({ status: 'picked', media: buildLocalPhoto() });

  return {
    pickPhoto,
    takePhoto: pickPhoto,
    pickAvatar: pickPhoto,
    pickVideo: () => takeResult({ status: 'picked', media: buildLocalVideo() }),

    /** Takes the PickResult of the next call. */
    setNextResult: setResult,
  };
}
