const { firebaseFiles } = require('./native/firebase-files');

// Firebase's native code needs its configuration file to build, so without one it is left out.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: firebaseFiles(__dirname)
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
