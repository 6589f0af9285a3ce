import { SplashScreen } from 'expo-router';
import { startApp } from '../src/start-app';
import { createPhoneServices } from './services';

void SplashScreen.preventAutoHideAsync();
startApp(createPhoneServices());
