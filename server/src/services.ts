import type { Knex } from 'knex';
import type { Logger } from 'pino';
import type { SessionTokens } from './accounts/session-tokens';
import type { Feature } from './feature';
import type { ApnsClient } from './live-activities/apns-client';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { IdentityProviders } from './social-sign-in/identity-provider';
import type { Stores } from './subscriptions/store';

export interface Clock {
  now(): Date;
}

/** What an entry point hands to `startServer`. */
export interface ExternalServices {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  apnsClient: ApnsClient | null;
  stores: Stores;
  identityProviders: IdentityProviders;
}

/** What routes and jobs use. */
export interface Services extends ExternalServices {
  db: Knex;
  sessionTokens: SessionTokens;
  features: readonly Feature[];
}
