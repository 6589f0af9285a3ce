import type { Feature } from './feature';
import { followFeature } from './follow/feature';
import { cleanupFeature } from './jobs/cleanup';
import { roundsFeature } from './rounds/feature';
import { friendsFeature } from './friends/feature';
import { guestsFeature } from './guests/feature';
import { notificationsFeature } from './notifications/feature';
import { profileFeature } from './profile/feature';
import { rivalriesFeature } from './rivalries/feature';
import { storiesFeature } from './stories/feature';
import { eventsFeature } from './events/feature';
import { standingsFeature } from './standings/feature';
import { expensesFeature } from './expenses/feature';
import { scorecardsFeature } from './scorecards/feature';
import { subscriptionsFeature } from './subscriptions/feature';
import { socialSignInFeature } from './social-sign-in/feature';
import { coursesFeature } from './courses/feature';
import { liveActivitiesFeature } from './live-activities/feature';

export const FEATURES: readonly Feature[] = [
  cleanupFeature,
  followFeature,
  roundsFeature,
  friendsFeature,
  guestsFeature,
  notificationsFeature,
  profileFeature,
  rivalriesFeature,
  storiesFeature,
  eventsFeature,
  standingsFeature,
  expensesFeature,
  scorecardsFeature,
  subscriptionsFeature,
  socialSignInFeature,
  coursesFeature,
  liveActivitiesFeature,
];
