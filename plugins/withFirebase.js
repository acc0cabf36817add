const { withAppDelegate, withPlugins } = require('expo/config-plugins');

const CONFIGURE_CALL = 'FirebaseApp.configure()';
const ANCHOR = /^( *)let delegate = ReactNativeDelegate\(\)$/m;

/** React Native Firebase's own plugin finds no insertion point in Expo SDK 58's AppDelegate. */
function withFirebaseConfigureCall(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(CONFIGURE_CALL)) return modConfig;
    if (!ANCHOR.test(contents)) throw new Error(`AppDelegate.swift has no line matching ${ANCHOR}`);
    modConfig.modResults.contents = contents.replace(ANCHOR, `$1${CONFIGURE_CALL}\n$&`);
    return modConfig;
  });
}

/** Turns on Crashlytics when both configuration files are named. Its plugins fail without them. */
module.exports = function withFirebase(config) {
  const androidFile = process.env.GOOGLE_SERVICES_JSON;
  const iosFile = process.env.GOOGLE_SERVICE_INFO_PLIST;
  if (!androidFile && !iosFile) return config;
  if (!androidFile || !iosFile) {
    throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICE_INFO_PLIST, or neither');
  }
  config.android = { ...config.android, googleServicesFile: androidFile };
  config.ios = { ...config.ios, googleServicesFile: iosFile };
  return withPlugins(config, [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    withFirebaseConfigureCall,
  ]);
};
