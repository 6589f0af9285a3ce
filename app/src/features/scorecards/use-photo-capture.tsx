import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/context';
import type { Photo } from '../../services/photos';
import { PermissionNotice } from '../../ui/permission-notice';
import { showError } from '../../ui/toasts';
import { CameraScreen } from './camera-screen';

const NOTICES = {
  denied: {
    permissionName: 'Camera',
    message: 'Camera access is turned off. Allow it in settings to scan a card, or choose a photo from your library.',
  },
  unavailable: {
    permissionName: 'Camera',
    message: 'Camera access isn’t available. Check that it’s allowed in settings, or choose a photo from your library.',
  },
  libraryDenied: {
    permissionName: 'Photos',
    message: 'Photo access is turned off. Allow it in settings to choose a card, or take a new photo.',
  },
};

type CaptureState = 'idle' | 'granted' | keyof typeof NOTICES;

interface PhotoCapture {
  openCamera(): void;
  openLibrary(): void;
  /** Replaces the caller's screen while the camera is open; otherwise null. */
  cameraScreen: ReactNode;
  /** The explanation of the last refusal, or null. */
  permissionNotice: ReactNode;
}

/** Gets a photo from the camera or the library. Permission is requested only when one of them is opened. */
export function usePhotoCapture(onPhoto: (photo: Photo) => void): PhotoCapture {
  const { photos } = useServices();
  const [state, setState] = useState<CaptureState>('idle');
  const { mutate: openCamera } = useMutation({
    mutationFn: () => photos.requestCameraAccess(),
    onSuccess: (access) => setState(access),
    onError: showError,
  });
  const acceptPhoto = (photo: Photo): void => {
    setState('idle');
    onPhoto(photo);
  };
  const openLibrary = (): void => {
    photos.pickPhoto().then((outcome) => {
      if (outcome === 'denied') setState('libraryDenied');
      else if (outcome !== 'cancelled') acceptPhoto(outcome);
    }, showError);
  };
  return {
    openCamera,
    openLibrary,
    cameraScreen:
      state === 'granted' ? (
        <CameraScreen
          onPhoto={acceptPhoto}
          onOpenLibrary={openLibrary}
          onError={() => setState('unavailable')}
          onBack={() => setState('idle')}
        />
      ) : null,
    permissionNotice: state === 'idle' || state === 'granted' ? null : <PermissionNotice {...NOTICES[state]} />,
  };
}
