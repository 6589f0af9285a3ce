/** Proves that the phone entry bundles for Hermes and that its native projects generate. */
import { runExpo } from './expo-cli';

runExpo('app', ['export', '--platform', 'ios', '--platform', 'android']);
runExpo('app', ['prebuild', '--no-install', '--clean']);
