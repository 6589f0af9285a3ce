import type { NotificationService } from '../src/services/notifications';

export const notifications: NotificationService = {};
