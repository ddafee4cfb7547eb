import type { ExpoConfig } from 'expo/config';

const APP_ID = 'br.com.aprumo.app';
const NAVY = '#0E203F';
const LINK_PATHS = ['/b/', '/convite/'];

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
const buildNumber = process.env.BUILD_NUMBER ?? '1';
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_KEY;
const androidFirebaseFile = process.env.FIREBASE_ANDROID_FILE;
const iosFirebaseFile = process.env.FIREBASE_IOS_FILE;

/** The server also hosts the pages that booking and invite links point to. */
const linkHosts = serverUrl ? [new URL(serverUrl).hostname] : [];

const hasFirebase = Boolean(androidFirebaseFile || iosFirebaseFile);

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** Left alone, these plugins ask for much that is never used, in English. */
const permissionPlugins: Plugins = [
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'O Aprumo usa sua localização para mostrar as barbearias mais próximas ou marcar a sua no mapa.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission:
        'O Aprumo usa as fotos que você escolher no perfil da barbearia e nos serviços.',
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  [
    'expo-calendar',
    {
      calendarPermission:
        'O Aprumo usa o calendário para adicionar o seu horário na barbearia.',
      writeOnlyAccess: true,
      writeOnlyCalendarPermission: false,
      remindersPermission: false,
    },
  ],
];

/** These refuse to run without their files. */
const firebasePlugins: Plugins = hasFirebase
  ? [
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
    ]
  : [];

const config: ExpoConfig = {
  name: 'Aprumo',
  slug: 'aprumo',
  scheme: 'aprumo',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'pt-BR',
      CFBundleLocalizations: ['pt-BR'],
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    // A backup would carry the session token to another phone.
    allowBackup: false,
    googleServicesFile: androidFirebaseFile,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    // The system's photo picker and calendar form work without these.
    blockedPermissions: [
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATHS.map((pathPrefix) => ({
        scheme: 'https',
        host,
        pathPrefix,
      })),
    })),
  },
  plugins: [
    ...permissionPlugins,
    ...firebasePlugins,
    'expo-background-task',
    'expo-iap',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: NAVY },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: androidMapsKey,
        iosGoogleMapsApiKey: iosMapsKey,
      },
    ],
    // Firebase needs frameworks, and Google Maps fails with dynamic ones.
    [
      'expo-build-properties',
      {
        ios: {
          useFrameworks: 'static',
          forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
        },
      },
    ],
  ],
  extra: {
    hasFirebase,
    hasMapsKey: { android: Boolean(androidMapsKey), ios: Boolean(iosMapsKey) },
  },
};

export default config;
