module.exports = {
  dependencies: {
    // Its ML Kit pod does not link for Apple silicon simulators. iOS scans
    // through VisionCamera's object output instead.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
    // Its build phase fails without GoogleService-Info.plist, which is
    // optional. ios/scripts/configure-crashlytics.sh replaces it.
    '@react-native-firebase/crashlytics': {
      platforms: {ios: {scriptPhases: []}},
    },
  },
};
