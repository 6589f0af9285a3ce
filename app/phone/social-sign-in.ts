import { Platform } from 'react-native';
import type { SocialSignInService } from '../src/services/social-sign-in';
import { appleClient } from './apple-sign-in';
import { createGoogleClient } from './google-sign-in';

export const socialSignIn: SocialSignInService = {
  apple: Platform.OS === 'ios' ? appleClient : undefined,
  google: createGoogleClient({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
};
