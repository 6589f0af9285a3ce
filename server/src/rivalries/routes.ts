import { Hono } from 'hono';
import type { AppEnv } from '../http/env';

export const rivalryRoutes = new Hono<AppEnv>();
