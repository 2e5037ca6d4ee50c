const { findFirebaseFiles } = require('./plugins/findFirebaseFiles');

const UNLINKED = { platforms: { android: null, ios: null } };

// The build scripts of these packages fail without the Firebase files.
module.exports = {
  dependencies: findFirebaseFiles()
    ? {}
    : {
        '@react-native-firebase/app': UNLINKED,
        '@react-native-firebase/crashlytics': UNLINKED,
      },
};
