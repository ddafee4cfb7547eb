import { startApp } from '@aprumo/client/app/start-app';
import { DevFrame } from '../panel/dev-frame';
import { phoneDevServices } from '../stand-ins/phone-dev-services';

// `npm run dev:phone` sets it to this computer's address on the local network.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

startApp({ apiUrl, services: phoneDevServices(apiUrl) }, DevFrame);
