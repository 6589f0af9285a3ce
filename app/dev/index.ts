import '@expo/metro-runtime';
import { createBrowserServices } from '../browser/services';
import { startApp } from '../src/start-app';

startApp(createBrowserServices());
