import type { PhotoService } from '../src/services/photos';

export const photos: PhotoService = {};
