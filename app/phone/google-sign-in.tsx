import type { ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import { GoogleOneTapSignIn, GoogleSignInButton } from 'react-native-nitro-google-signin';
import type { ProviderButtonProps, ProviderClient } from '../src/services/social-sign-in';

interface GoogleClientIds {
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

const styles = StyleSheet.create({ button: { width: '100%' } });

function GoogleButton({ onPress }: ProviderButtonProps): ReactNode {
  return (
    <GoogleSignInButton
      signInBehavior="none"
      size="wide"
      disabled={false}
      colorScheme={useColorScheme() === 'dark' ? 'dark' : 'light'}
      style={styles.button}
      onPress={onPress}
    />
  );
}

/** Returns undefined when the build lacks a client id that this platform needs. */
export function createGoogleClient({ webClientId, iosClientId }: GoogleClientIds): ProviderClient | undefined {
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) return undefined;
  return {
    Button: GoogleButton,
    async requestCredential(nonceHash) {
      // The nonce is part of the configuration, so each attempt configures again.
      GoogleOneTapSignIn.configure({ webClientId, iosClientId, nonce: nonceHash });
      await GoogleOneTapSignIn.checkPlayServices();
      // `signIn` would restore an earlier session on iOS, whose token has an old nonce.
      const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (type === 'cancelled') return null;
      if (!data) throw new Error(`presentExplicitSignIn returned type ${type}`);
      return { idToken: data.idToken, displayName: data.user.givenName ?? undefined };
    },
  };
}
