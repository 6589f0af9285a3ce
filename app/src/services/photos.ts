import type { ComponentType, Ref } from 'react';

export interface Photo {
  /** A local address that `Image` can show. */
  uri: string;
  readBytes(): Promise<ArrayBuffer>;
}

export interface CameraHandle {
  takePhoto(): Promise<Photo>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** `takePhoto` works from this call on. */
  onReady(): void;
  onError(): void;
}

export interface PhotoService {
  /** Shows the system's permission prompt unless the user has answered it before. */
  requestCameraAccess(): Promise<'granted' | 'denied' | 'unavailable'>;
  /** The back camera's preview, which fills its parent. Mount it only after access is granted. */
  CameraView: ComponentType<CameraViewProps>;
  pickPhoto(): Promise<Photo | 'cancelled' | 'denied'>;
}
