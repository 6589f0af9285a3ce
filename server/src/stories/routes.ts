import { Hono } from 'hono';
import type { AppEnv } from '../http/env';

export const storyRoutes = new Hono<AppEnv>();
