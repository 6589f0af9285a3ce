import { requireDefined } from '@golf/core';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type CSSProperties, type ReactNode } from 'react';
import type { CameraViewProps, Photo } from '../src/services/photos';
import { createBlobPhoto } from './blob-photo';

const JPEG_QUALITY = 0.92;
const VIDEO_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

export async function openCameraStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 2592, height: 1944 } });
}

export function closeCameraStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function captureFrame(video: HTMLVideoElement): Promise<Photo> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  requireDefined(canvas.getContext('2d'), 'the 2d context').drawImage(video, 0, 0);
  return createBlobPhoto(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}

export function CameraView({ ref, onReady, onError }: CameraViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({ takePhoto: () => captureFrame(requireDefined(videoRef.current, 'videoRef')) }));
  useEffect(() => {
    const opening = openCameraStream();
    opening.then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
      },
      () => reportError(),
    );
    return () => void opening.then(closeCameraStream, console.warn);
  }, []);
  return (
    <video
      ref={videoRef}
      aria-label="Camera preview"
      autoPlay
      muted
      playsInline
      onLoadedData={onReady}
      style={VIDEO_STYLE}
    />
  );
}
