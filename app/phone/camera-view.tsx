import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../src/services/photos';
import { createFilePhoto } from './file-photo';

export function CameraView({ ref, onReady, onError }: CameraViewProps): ReactNode {
  // The default container is HEIC on iOS, which the server does not decode.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg', targetResolution: CommonResolutions.QHD_4_3 });
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return createFilePhoto(filePath);
    },
  }));
  return (
    <Camera
      device="back"
      isActive
      outputs={[photoOutput]}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
