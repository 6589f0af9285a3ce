import { Hono } from 'hono';
import { authRoutes } from './accounts/auth-routes';
import { meRoutes } from './accounts/me-routes';
import { courseRoutes } from './courses/routes';
import { followRoutes } from './follow/routes';
import type { AppEnv } from './http/env';
import { healthRoutes } from './http/health-routes';
import { invitationRoutes } from './rounds/invitation-routes';
import { roundRoutes } from './rounds/routes';
import { friendRoutes } from './friends/routes';
import { guestRoutes } from './guests/routes';
import { notificationRoutes } from './notifications/routes';
import { profileRoutes } from './profile/routes';
import { rivalryRoutes } from './rivalries/routes';
import { storyRoutes } from './stories/routes';
import { eventRoutes } from './events/routes';
import { standingsRoutes } from './standings/routes';
import { expenseRoutes } from './expenses/routes';
import { scorecardRoutes } from './scorecards/routes';
import { subscriptionRoutes } from './subscriptions/routes';
import { socialSignInRoutes } from './social-sign-in/routes';
import { liveActivityRoutes } from './live-activities/routes';

export const api = new Hono<AppEnv>()
  .route('/health', healthRoutes)
  .route('/auth', authRoutes)
  .route('/me', meRoutes)
  .route('/courses', courseRoutes)
  .route('/rounds', roundRoutes)
  .route('/invitations', invitationRoutes)
  .route('/follow', followRoutes)
  .route('/friends', friendRoutes)
  .route('/guests', guestRoutes)
  .route('/notifications', notificationRoutes)
  .route('/profile', profileRoutes)
  .route('/rivalries', rivalryRoutes)
  .route('/stories', storyRoutes)
  .route('/events', eventRoutes)
  .route('/standings', standingsRoutes)
  .route('/expenses', expenseRoutes)
  .route('/scorecards', scorecardRoutes)
  .route('/subscriptions', subscriptionRoutes)
  .route('/social', socialSignInRoutes)
  .route('/live-activity', liveActivityRoutes);

export type Api = typeof api;
