/** A Playwright `storageState` origin in which the app is signed in with `token`. */
export function createSessionStorage(origin: string, token: string) {
  const value = JSON.stringify({ state: { token }, version: 0 });
  return { origin, localStorage: [{ name: 'aprumo.session', value }] };
}
