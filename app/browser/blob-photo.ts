import type { Photo } from '../src/services/photos';

export function createBlobPhoto(blob: Blob): Photo {
  return { uri: URL.createObjectURL(blob), readBytes: () => blob.arrayBuffer() };
}
