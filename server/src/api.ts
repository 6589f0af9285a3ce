import { Hono } from 'hono';
import { authRoutes } from './accounts/auth-routes';
import { meRoutes } from './accounts/me-routes';
import { courseRoutes } from './courses/routes';
import { followRoutes } from './follow/routes';
import type { AppEnv } from './http/env';
import { healthRoutes } from './http/health-routes';
import { invitationRoutes } from './rounds/invitation-routes';
import { roundRoutes } from './rounds/routes';

export const api = new Hono<AppEnv>()
  .route('/health', healthRoutes)
  .route('/auth', authRoutes)
  .route('/me', meRoutes)
  .route('/courses', courseRoutes)
  .route('/rounds', roundRoutes)
  .route('/invitations', invitationRoutes)
  .route('/follow', followRoutes);

export type Api = typeof api;
