import { Hono } from 'hono';
import type { AppEnv } from '../http/env';

export const expenseRoutes = new Hono<AppEnv>();
