import { createBrowserServices } from './services';
import { startBrowserApp } from './start-browser-app';

void startBrowserApp(createBrowserServices());
