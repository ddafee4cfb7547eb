// Firebase's native build steps fail without its files, so a build that has
// none does not link it.
const hasFirebase =
  process.env.FIREBASE_ANDROID_FILE || process.env.FIREBASE_IOS_FILE;
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : {
        '@react-native-firebase/app': unlinked,
        '@react-native-firebase/crashlytics': unlinked,
      },
};
