import type { ExpoConfig } from 'expo/config';

const BAND_COLOR = '#0A1633';
/** The shared links that open in the app when it is installed. */
const LINK_PATH_PREFIXES = ['/join', '/follow', '/guest', '/tv', '/event'];

const {
  APP_IDENTIFIER = 'com.example.golfmatch',
  EXPO_PUBLIC_SERVER_URL = '',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
} = process.env;
const linkHosts = EXPO_PUBLIC_SERVER_URL.startsWith('https://') ? [new URL(EXPO_PUBLIC_SERVER_URL).host] : [];

const config: ExpoConfig = {
  name: 'Golf Match',
  slug: 'golf-match',
  version: '1.0.0',
  scheme: 'golfmatch',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription: 'Golf Match uses the camera to read a scorecard.',
      NSPhotoLibraryUsageDescription: 'Golf Match opens your photos so that you can pick a scorecard.',
      // The app starts in portrait, and only the TV board switches to landscape.
      UISupportedInterfaceOrientations: [
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ],
    },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BAND_COLOR },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: ['ACCESS_FINE_LOCATION', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    'expo-background-task',
    'expo-iap',
    ['expo-widgets', { enablePushNotifications: true }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BAND_COLOR }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BAND_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Golf Match uses your location to list the courses near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

if (EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID) {
  const iosUrlScheme = EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  config.plugins?.push(['react-native-nitro-google-signin', { iosUrlScheme }]);
}

export default config;
