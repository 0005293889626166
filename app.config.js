require('tsx/cjs');
const path = require('node:path');

const { COLORS } = require('./constants/tokens.ts');

const resolveImage = (name) => path.join(__dirname, 'assets/images', `${name}.png`);

module.exports = {
  name: 'Leeward',
  slug: 'leeward',
  scheme: 'leeward',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: COLORS.night,
  icon: resolveImage('icon'),
  ios: { bundleIdentifier: 'app.leeward', supportsTablet: true },
  android: {
    package: 'app.leeward',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: resolveImage('adaptive-icon'), backgroundColor: COLORS.night }
  },
  web: { output: 'single', favicon: resolveImage('favicon'), themeColor: COLORS.night },
  plugins: [
    ['expo-splash-screen', { image: resolveImage('splash'), imageWidth: 160, backgroundColor: COLORS.night }],
    ['expo-video', { supportsBackgroundPlayback: true }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    'expo-secure-store',
    path.join(__dirname, 'tools/build/withAsyncStorageSize.js')
  ]
};
