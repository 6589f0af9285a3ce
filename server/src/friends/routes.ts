import { Hono } from 'hono';
import type { AppEnv } from '../http/env';

export const friendRoutes = new Hono<AppEnv>();
