export const location = { requestCoordinates: async () => 'denied' };
