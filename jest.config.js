const APP_DIRECTORIES = 'api,app,components,constants,hooks,locales,services,stores,utils,dev/app';
const NODE_DIRECTORIES = 'domain,server,sync,content,dev/server,test/server,test/simulation';

// These packages publish ES modules or JSX only, so Jest must transform them.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  '@iconify-icons',
  'cookie',
  'jose',
  'nativewind',
  'sonner-native',
  'standard-navigation'
];

const sharedOptions = {
  clearMocks: true,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/tools/media', '<rootDir>/.cache', '<rootDir>/(server/)?dist'],
  transformIgnorePatterns: [`node_modules/(?!.*(${UNTRANSPILED_PACKAGES.join('|')}))`]
};

module.exports = {
  // With an empty transform cache, the first render in a file compiles much of React Native.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'app',
      preset: 'jest-expo',
      setupFiles: ['<rootDir>/test/support/setupApp.ts'],
      testMatch: [`<rootDir>/{${APP_DIRECTORIES}}/**/*.test.{ts,tsx}`]
    },
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [`<rootDir>/{${NODE_DIRECTORIES}}/**/*.test.ts`],
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-export-namespace-from', '@babel/plugin-transform-modules-commonjs']
          }
        ]
      }
    }
  ]
};
