/** The API's address for a release, which sends nothing in the clear. */
export function encryptedUrl(setting: string | undefined): string {
  if (!setting || !/^https:\/\/[^/\s]+/i.test(setting)) {
    throw new Error(
      'Set EXPO_PUBLIC_API_URL to the https:// address of the server.',
    );
  }
  return setting.replace(/\/+$/, '');
}
