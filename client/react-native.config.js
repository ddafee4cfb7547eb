// Firebase's native build steps fail without its files, so a build that has
// none does not link it.
const { FIREBASE_ANDROID_FILE, FIREBASE_IOS_FILE } = process.env;
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies:
    FIREBASE_ANDROID_FILE || FIREBASE_IOS_FILE
      ? {}
      : {
          '@react-native-firebase/app': unlinked,
          '@react-native-firebase/crashlytics': unlinked,
        },
};
