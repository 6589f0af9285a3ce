import { Hono } from 'hono';
import type { AppEnv } from '../http/env';

export const scorecardRoutes = new Hono<AppEnv>();
