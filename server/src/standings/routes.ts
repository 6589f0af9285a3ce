import { Hono } from 'hono';
import type { AppEnv } from '../http/env';

export const standingsRoutes = new Hono<AppEnv>();
