import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { appleClient } from '../phone/apple-sign-in';
import { createGoogleClient } from '../phone/google-sign-in';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn(), AppleAuthenticationScope: { FULL_NAME: 0 } }));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: { configure: jest.fn(), checkPlayServices: jest.fn(), presentExplicitSignIn: jest.fn() },
}));

describe('Apple', () => {
  beforeEach(() => {
    signInAsync.mockResolvedValue({
      identityToken: 'token',
      authorizationCode: 'code',
      fullName: { givenName: 'Alex' },
    });
  });

  test('the credential has the token, the code and the given name', async () => {
    expect(await appleClient.requestCredential('hash')).toEqual({
      idToken: 'token',
      authorizationCode: 'code',
      displayName: 'Alex',
    });
  });

  test('the request carries the nonce hash', async () => {
    await appleClient.requestCredential('hash');
    expect(signInAsync.mock.lastCall[0].nonce).toBe('hash');
  });

  test('cancelling gives no credential', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' }));
    expect(await appleClient.requestCredential('hash')).toBeNull();
  });

  test('any other failure rejects', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error('Failed'), { code: 'ERR_REQUEST_FAILED' }));
    await expect(appleClient.requestCredential('hash')).rejects.toThrow('Failed');
  });
});

describe('Google', () => {
  const CLIENT_IDS = { webClientId: 'web', iosClientId: 'ios' };
  const googleClient = createGoogleClient(CLIENT_IDS);

  beforeEach(() => {
    const data = { idToken: 'token', user: { givenName: 'Alex' } };
    GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({ type: 'success', data });
  });

  test('the credential has the token and the given name', async () => {
    expect(await googleClient.requestCredential('hash')).toEqual({ idToken: 'token', displayName: 'Alex' });
  });

  test('each attempt configures its own nonce hash', async () => {
    await googleClient.requestCredential('first');
    await googleClient.requestCredential('second');
    expect(GoogleOneTapSignIn.configure).toHaveBeenLastCalledWith({ ...CLIENT_IDS, nonce: 'second' });
  });

  test('cancelling gives no credential', async () => {
    GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await googleClient.requestCredential('hash')).toBeNull();
  });

  test.each([
    ['android', {}, false],
    ['android', { webClientId: 'web' }, true],
    ['ios', { webClientId: 'web' }, false],
  ])('on %s with %j, availability is %s', (platform, clientIds, isAvailable) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect(createGoogleClient(clientIds) !== undefined).toBe(isAvailable);
  });
});
