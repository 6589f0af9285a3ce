import type { Logger } from 'pino';
import { createApnsClient } from './live-activities/apns-client';
import { createSmtpMailer } from './mail/mailer';
import type { Clock, ExternalServices } from './services';
import type { Settings } from './settings';
import { createIdentityProviders } from './social-sign-in/create-identity-providers';
import { createStores } from './subscriptions/create-stores';

const systemClock: Clock = { now: () => new Date() };

/** Builds the real services that `settings` name. */
export function createExternalServices(
  settings: Settings,
  logger: Logger,
  clock: Clock = systemClock,
): ExternalServices {
  return {
    settings,
    logger,
    clock,
    mailer: createSmtpMailer(settings),
    apnsClient: createApnsClient(settings),
    stores: createStores(settings, clock),
    identityProviders: createIdentityProviders(settings, clock),
  };
}
