import type { PhotoService } from '../src/services/photos';
import { createBlobPhoto } from './blob-photo';
import { CameraView, closeCameraStream, openCameraStream } from './camera-view';

export const photos: PhotoService = {
  async requestCameraAccess() {
    try {
      closeCameraStream(await openCameraStream());
      return 'granted';
    } catch (error) {
      return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
    }
  },
  CameraView,
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/jpeg,image/png,image/webp';
      input.hidden = true;
      const finishPicking = (): void => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? createBlobPhoto(file) : 'cancelled');
      };
      input.addEventListener('change', finishPicking);
      input.addEventListener('cancel', finishPicking);
      document.body.append(input);
      input.click();
    }),
};
