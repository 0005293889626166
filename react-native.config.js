const { hasFirebase } = require('./app.config').extra;

const NOT_LINKED = { platforms: { ios: null, android: null } };

// Crashlytics adds an iOS build phase that fails without the Firebase credentials.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': NOT_LINKED, '@react-native-firebase/crashlytics': NOT_LINKED }
};
