import { startApp } from '../src/start-app';
import { createBrowserServices } from './services';

startApp(createBrowserServices());
