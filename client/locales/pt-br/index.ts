// Each area words its own API error codes under its `errors` key.
export { common } from './common';
export { device } from './device';
export { periods } from './periods';
export { visit } from './visit';
export { print } from './print';
export { auth } from './auth';
export { navigation } from './navigation';
export { team } from './team';
export { notices } from './notices';
export { city } from './city';
export { hours } from './hours';
export { photos } from './photos';
export { plan } from './plan';
export { link } from './link';
export { services } from './services';
export { shop } from './shop';
export { wizard } from './wizard';
