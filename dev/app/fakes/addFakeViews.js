import { createFakeCameraViews } from './createFakeCameraViews';
import { FakeTimePicker } from './FakeTimePicker';
import { FakeVideoPlayer } from './FakeVideoPlayer';

/** Returns the result of `createFakeServices` with the component services added. */
export function addFakeViews(services) {
  return {
    ...services,
    camera: { ...services.camera, ...createFakeCameraViews(services.camera) },
    TimePicker: FakeTimePicker,
    VideoPlayer: FakeVideoPlayer,
  };
}
