const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle reads the variables at build time, so no password is written to the generated project.
const SIGNING_BLOCK = `
android {
    def keystorePath = System.getenv('ANDROID_KEYSTORE_PATH')
    signingConfigs {
        upload {
            storeFile keystorePath ? file(keystorePath) : null
            storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias System.getenv('ANDROID_KEY_ALIAS')
            keyPassword System.getenv('ANDROID_KEY_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = keystorePath ? signingConfigs.upload : null
}
`;

/** Replaces the template's debug key for release builds. Without a keystore, a release is left unsigned. */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(SIGNING_BLOCK))
      gradleConfig.modResults.contents += SIGNING_BLOCK;
    return gradleConfig;
  });
};
