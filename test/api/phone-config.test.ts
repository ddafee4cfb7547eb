import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';

/** Runs one of Expo's commands on the phone app, with these settings alone. */
async function expo(command, settings = {}) {
  const { PATH, HOME } = process.env;
  const { stdout } = await promisify(execFile)(
    'npx',
    ['--no', '--', ...command.split(' '), '--json'],
    {
      cwd: new URL('../../client', import.meta.url),
      env: {
        PATH,
        HOME,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...settings,
      },
    },
  );
  return JSON.parse(stdout);
}

async function nativeProject(settings) {
  const { extra, _internal } = await expo(
    'expo config --type introspect',
    settings,
  );
  const { dependencies } = await expo(
    'expo-modules-autolinking react-native-config -p ios',
    settings,
  );
  const { ios, android } = _internal.modResults;
  const { manifest } = android.manifest;
  return {
    extra,
    ...ios,
    manifest,
    application: manifest.application[0],
    plugins: Object.keys(_internal.pluginHistory),
    linked: Object.keys(dependencies),
  };
}

const CRASHLYTICS = '@react-native-firebase/crashlytics';

describe('a store build', () => {
  let project;
  beforeAll(async () => {
    project = await nativeProject({
      EXPO_PUBLIC_API_URL: 'https://aprumo.example',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
      FIREBASE_ANDROID_FILE: 'google-services.json',
      FIREBASE_IOS_FILE: '../test/api/phone-config.plist',
    });
  }, 120_000);

  test('asks iOS only for what it uses, in Portuguese', () => {
    const reasons = Object.entries(project.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const inPortuguese = expect.stringMatching(/^O Aprumo usa/);
    expect(Object.fromEntries(reasons)).toEqual({
      NSCalendarsUsageDescription: inPortuguese,
      NSLocationWhenInUseUsageDescription: inPortuguese,
      NSPhotoLibraryUsageDescription: inPortuguese,
    });
    expect(project.infoPlist.UIBackgroundModes).not.toContain('location');
  });

  test('asks Android only for what it uses', () => {
    const asked = project.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].split('.').at(-1));
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BILLING',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('keeps the token out of backups and off plain HTTP', () => {
    expect(project.application.$['android:allowBackup']).toBe('false');
    expect(project.application.$['android:usesCleartextTraffic']).not.toBe(
      'true',
    );
    expect(
      project.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads,
    ).toBe(false);
  });

  test('claims the server’s booking and invite links', () => {
    expect(
      project.entitlements['com.apple.developer.associated-domains'],
    ).toEqual(['applinks:aprumo.example']);
    const verified = project.application.activity[0]['intent-filter'].find(
      ({ $ }) => $?.['android:autoVerify'] === 'true',
    );
    expect(
      verified.data.map(
        ({ $ }) =>
          `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`,
      ),
    ).toEqual(['https://aprumo.example/b/', 'https://aprumo.example/convite/']);
  });

  test('takes the map’s keys and Firebase from the environment', () => {
    expect(project.infoPlist.GMSApiKey).toBe('ios-key');
    expect(JSON.stringify(project.application['meta-data'])).toContain(
      'android-key',
    );
    expect(project.extra).toEqual({
      hasFirebase: true,
      hasMapsKey: { android: true, ios: true },
    });
    expect(project.plugins).toContain(CRASHLYTICS);
    expect(project.linked).toContain(CRASHLYTICS);
  });
});

test('a build with no keys leaves out the map and Firebase', async () => {
  const { extra, plugins, linked } = await nativeProject({});
  expect(extra).toEqual({
    hasFirebase: false,
    hasMapsKey: { android: false, ios: false },
  });
  expect([...plugins, ...linked]).not.toContain(CRASHLYTICS);
}, 120_000);
