import { Hono } from 'hono';
import type { AppEnv } from '../http/env';

export const guestRoutes = new Hono<AppEnv>();
