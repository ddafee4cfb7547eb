import '@expo/metro-runtime';
import { startApp } from '@aprumo/client/app/start-app';
import { DevFrame } from './panel/dev-frame';
import { browserServices } from './stand-ins/browser-services';

// The browser tests serve the app and the API from one origin, with no panel.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? location.origin;
const withPanel = localStorage.getItem('aprumo.dev.panel') !== 'off';

startApp(
  { apiUrl, services: browserServices(apiUrl) },
  withPanel ? DevFrame : undefined,
);
