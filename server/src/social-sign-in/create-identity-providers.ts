import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Clock } from '../services';
import { readSettingGroup } from '../setting-group';
import type { Settings } from '../settings';
import { createAppleProvider } from './apple';
import { createIdTokenVerifier, GOOGLE_ISSUERS } from './id-tokens';
import type { IdentityProvider, IdentityProviders } from './identity-provider';

const APPLE_SETTING_NAMES = [
  'APPLE_SIGN_IN_URL',
  'APPLE_SIGN_IN_CLIENT_ID',
  'APPLE_SIGN_IN_TEAM_ID',
  'APPLE_SIGN_IN_KEY_ID',
  'APPLE_SIGN_IN_KEY_FILE',
] as const;
const GOOGLE_SETTING_NAMES = ['GOOGLE_SIGN_IN_KEYS_URL', 'GOOGLE_SIGN_IN_CLIENT_IDS'] as const;

function configureApple(settings: Settings, clock: Clock): IdentityProvider | null {
  const group = readSettingGroup(settings, APPLE_SETTING_NAMES, 'Sign in with Apple');
  if (!group) return null;
  return createAppleProvider({
    baseUrl: group.APPLE_SIGN_IN_URL,
    clientId: group.APPLE_SIGN_IN_CLIENT_ID,
    teamId: group.APPLE_SIGN_IN_TEAM_ID,
    keyId: group.APPLE_SIGN_IN_KEY_ID,
    privateKey: createPrivateKey(readFileSync(group.APPLE_SIGN_IN_KEY_FILE)),
    clock,
  });
}

function configureGoogle(settings: Settings, clock: Clock): IdentityProvider | null {
  const group = readSettingGroup(settings, GOOGLE_SETTING_NAMES, 'Sign in with Google');
  if (!group) return null;
  return {
    verifyIdToken: createIdTokenVerifier({
      keysUrl: group.GOOGLE_SIGN_IN_KEYS_URL,
      issuers: GOOGLE_ISSUERS,
      audiences: group.GOOGLE_SIGN_IN_CLIENT_IDS,
      clock,
    }),
  };
}

export function createIdentityProviders(settings: Settings, clock: Clock): IdentityProviders {
  return { apple: configureApple(settings, clock), google: configureGoogle(settings, clock) };
}
