import { Hono } from 'hono';
import type { AppEnv } from '../http/env';

export const eventRoutes = new Hono<AppEnv>();
