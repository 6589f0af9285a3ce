/** A phone on which notifications are allowed. */
export function createTestNotifications(overrides = {}) {
  return {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
    start: jest.fn(async () => undefined),
    stop: jest.fn(async () => undefined),
    showNotification: jest.fn(async () => undefined),
    scheduleReminders: jest.fn(async () => undefined),
    subscribeToTaps: jest.fn(() => () => undefined),
    ...overrides,
  };
}

export const notifications = createTestNotifications();
