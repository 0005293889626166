require('tsx/cjs');
const path = require('node:path');

const { COLORS } = require('./constants/tokens.ts');

const resolveImage = (name) => path.join(__dirname, 'assets/images', `${name}.png`);

const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;
// Firebase's config plugins throw without these files.
const hasFirebase = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST);
const FIREBASE_PLUGINS = [
  // With Swift Package Manager, Crashlytics' build phase looks for the plist outside the directory that Expo puts it in.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }]
];

module.exports = {
  name: 'Leeward',
  slug: 'leeward',
  scheme: 'leeward',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: COLORS.night,
  icon: resolveImage('icon'),
  ios: { bundleIdentifier: 'app.leeward', supportsTablet: true, googleServicesFile: GOOGLE_SERVICES_PLIST },
  android: {
    package: 'app.leeward',
    googleServicesFile: GOOGLE_SERVICES_JSON,
    allowBackup: false,
    // expo-screen-capture declares these to detect screenshots, which the app does not do.
    blockedPermissions: ['android.permission.READ_MEDIA_IMAGES', 'android.permission.READ_EXTERNAL_STORAGE'],
    adaptiveIcon: { foregroundImage: resolveImage('adaptive-icon'), backgroundColor: COLORS.night }
  },
  web: { output: 'single', favicon: resolveImage('favicon'), themeColor: COLORS.night },
  extra: { hasFirebase },
  plugins: [
    ['expo-splash-screen', { image: resolveImage('splash'), imageWidth: 160, backgroundColor: COLORS.night }],
    ['expo-video', { supportsBackgroundPlayback: true }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    'expo-secure-store',
    ['expo-local-authentication', { faceIDPermission: 'Leeward uses Face ID to unlock your private writing.' }],
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
    path.join(__dirname, 'tools/build/withAsyncStorageSize.js')
  ]
};
