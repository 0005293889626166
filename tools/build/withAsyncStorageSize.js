const { AndroidConfig } = require('expo/config-plugins');

// AsyncStorage's default limit on Android is 6 MB, which a few years of journal entries exceed.
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '512' }],
  'withAsyncStorageSize'
);
