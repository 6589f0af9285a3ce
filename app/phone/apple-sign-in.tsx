import { requireDefined } from '@golf/core';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import type { ProviderButtonProps, ProviderClient } from '../src/services/social-sign-in';
import { RADIUS } from '../src/ui/theme';
import { hasErrorCode } from './native-errors';

const styles = StyleSheet.create({ button: { width: '100%', height: 48 } });

function AppleButton({ onPress }: ProviderButtonProps): ReactNode {
  const isDark = useColorScheme() === 'dark';
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={RADIUS.control}
      style={styles.button}
      onPress={onPress}
    />
  );
}

export const appleClient: ProviderClient = {
  Button: AppleButton,
  async requestCredential(nonceHash) {
    try {
      const credential = await signInAsync({ nonce: nonceHash, requestedScopes: [AppleAuthenticationScope.FULL_NAME] });
      return {
        idToken: requireDefined(credential.identityToken, 'identityToken'),
        authorizationCode: requireDefined(credential.authorizationCode, 'authorizationCode'),
        displayName: credential.fullName?.givenName ?? undefined,
      };
    } catch (error) {
      if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
      throw error;
    }
  },
};
