import { Hono } from 'hono';
import type { AppEnv } from '../http/env';

export const notificationRoutes = new Hono<AppEnv>();
