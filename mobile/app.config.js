const { join } = require('node:path');

const BRAND_COLOR = '#2438F0';
const DARK_BACKGROUND_COLOR = '#0B0F1E';
const APPLICATION_ID = 'app.barsati';

// Absolute, because the dev entries load this file from their own project roots.
const getAssetPath = (fileName) => join(__dirname, 'assets', fileName);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Barsati',
  slug: 'barsati',
  version: '1.2.1',
  scheme: 'barsati',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Replaces the template's NSAllowsArbitraryLoads. A debug build still reaches Metro.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would copy the sign-in token and the stored chats to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 120,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Barsati uses the camera to take photos for your listing or profile.',
        photosPermission: 'Barsati uses the photos that you choose for your listing or profile.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Barsati uses your location to show places near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: getAssetPath('notification-icon.png'),
        color: BRAND_COLOR,
        defaultChannel: 'default',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
  ],
};
