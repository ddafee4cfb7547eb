import { phoneServices } from './adapters/phone-services';
import { startApp } from './app/start-app';
import { encryptedUrl } from './services/api/encrypted-url';

const apiUrl = encryptedUrl(process.env.EXPO_PUBLIC_API_URL);

startApp({ apiUrl, services: phoneServices(apiUrl) });
