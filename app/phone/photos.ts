import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { VisionCamera } from 'react-native-vision-camera';
import type { PhotoService } from '../src/services/photos';
import { CameraView } from './camera-view';
import { createFilePhoto } from './file-photo';
import { hasErrorCode } from './native-errors';

const MAX_SIDE_PIXELS = 2600;

/** iOS fits the crop inside this size, 200 pixels by default. Android would stretch the crop to it. */
const CROP_SIZE = Platform.OS === 'ios' ? { width: MAX_SIDE_PIXELS, height: MAX_SIDE_PIXELS * 0.75 } : {};

export const photos: PhotoService = {
  async requestCameraAccess() {
    const isGranted =
      VisionCamera.cameraPermissionStatus === 'authorized' || (await VisionCamera.requestCameraPermission());
    if (!isGranted) return 'denied';
    const deviceFactory = await VisionCamera.createDeviceFactory();
    return deviceFactory.getDefaultCamera('back') ? 'granted' : 'unavailable';
  },
  CameraView,
  async pickPhoto() {
    try {
      const { path } = await ImageCropPicker.openPicker({
        mediaType: 'photo',
        cropping: true,
        freeStyleCropEnabled: true,
        cropperToolbarTitle: 'Keep the whole card',
        forceJpg: true,
        compressImageMaxWidth: MAX_SIDE_PIXELS,
        compressImageMaxHeight: MAX_SIDE_PIXELS,
        compressImageQuality: 0.9,
        ...CROP_SIZE,
      });
      return createFilePhoto(path);
    } catch (error) {
      if (hasErrorCode(error, 'E_PICKER_CANCELLED')) return 'cancelled';
      if (hasErrorCode(error, 'E_NO_LIBRARY_PERMISSION')) return 'denied';
      throw error;
    }
  },
};
