const { firebaseFiles } = require('./native/firebase-files');

// Firebase's pods stop `pod install` unless frameworks are dynamic, and its build step needs the config file.
// So it is linked only on a platform that has one. Null switches a platform off.
const platforms = {
  ...(!firebaseFiles.ios && { ios: null }),
  ...(!firebaseFiles.android && { android: null }),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
