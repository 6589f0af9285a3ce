import { Hono } from 'hono';
import type { AppEnv } from '../http/env';

export const subscriptionRoutes = new Hono<AppEnv>();
