import { File } from 'expo-file-system';
import type { Photo } from '../src/services/photos';

/** The camera and the iOS picker return a file system path; the Android picker returns a file URL. */
export function createFilePhoto(pathOrUrl: string): Photo {
  const uri = pathOrUrl.startsWith('file://') ? pathOrUrl : `file://${pathOrUrl}`;
  return { uri, readBytes: () => new File(uri).arrayBuffer() };
}
