const { withAndroidManifest } = require('expo/config-plugins');

// `expo export` and native release builds set NODE_ENV to production when they bundle.
function checkApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (
    process.env.NODE_ENV === 'production' &&
    !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))
  ) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${apiUrl}"; a production build needs the server's https:// URL`,
    );
  }
}

// A manifest mod runs only when the native Android project is generated.
function withRequiredMapsKey(config) {
  return withAndroidManifest(config, (modConfig) => {
    if (!process.env.ANDROID_MAPS_API_KEY && !modConfig.modRequest.introspect) {
      throw new Error('ANDROID_MAPS_API_KEY is not set; the Android map crashes without a key');
    }
    return modConfig;
  });
}

module.exports = ({ config }) => {
  checkApiUrl();
  const mapsPlugin = [
    'react-native-maps',
    { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY },
  ];
  return withRequiredMapsKey({ ...config, plugins: [...config.plugins, mapsPlugin] });
};
