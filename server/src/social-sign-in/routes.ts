import { Hono } from 'hono';
import type { AppEnv } from '../http/env';

export const socialSignInRoutes = new Hono<AppEnv>();
