/** Builds the phone entry's Hermes bundles and native projects, and checks them and the built browser app. */
import { runExpo } from './expo-cli';
import { checkBrowserBundle, checkPhoneBundle } from './phone-checks/bundles';
import { checkNativeProjects } from './phone-checks/native-projects';

const BUILD_SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: 'https://golf.example.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'example.apps.googleusercontent.com',
};

runExpo('app', ['prebuild', '--no-install', '--clean'], { ...BUILD_SETTINGS, CI: '1' });
checkNativeProjects();
runExpo('app', ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'], BUILD_SETTINGS);
checkPhoneBundle('ios');
checkPhoneBundle('android');
checkBrowserBundle();
console.log('The native projects and the production bundles pass their checks.');
