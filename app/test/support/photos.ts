export const photos = {
  requestCameraAccess: async () => 'denied',
  CameraView: () => null,
  pickPhoto: async () => 'cancelled',
};
