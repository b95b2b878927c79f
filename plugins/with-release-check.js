const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function createReleaseCheck(firebaseVariableName) {
  return (mod) => {
    if (process.env.APP_VARIANT === 'development') return mod;
    if (!process.env[firebaseVariableName]) {
      throw new Error(
        `A release build needs ${firebaseVariableName}. For a development build, set APP_VARIANT=development.`,
      );
    }
    if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
      throw new Error('A release build needs EXPO_PUBLIC_API_URL to be an https:// address.');
    }
    return mod;
  };
}

/** Fails the generation of a release project that lacks Crashlytics or an encrypted API address. */
module.exports = (config) =>
  withInfoPlist(
    withAndroidManifest(config, createReleaseCheck('GOOGLE_SERVICES_JSON')),
    createReleaseCheck('GOOGLE_SERVICES_PLIST'),
  );
