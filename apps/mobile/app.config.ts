import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const BRAND_GREEN = '#0F3D2D'
const APP_ID = 'app.steadyfork'

// `expo export` and release builds set NODE_ENV to production.
if (
  process.env.NODE_ENV === 'production' &&
  !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
) {
  throw new Error('A release build requires EXPO_PUBLIC_API_URL to be an https:// address')
}

const config: ExpoConfig = {
  name: 'Steadyfork',
  slug: 'steadyfork',
  scheme: 'steadyfork',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_GREEN,
  icon: './assets/icon.png',
  locales: { fr: './locales/fr.json' },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/logo-mark.png',
      monochromeImage: './assets/logo-mark.png',
      backgroundColor: BRAND_GREEN,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/logo-mark.png', imageWidth: 220, backgroundColor: BRAND_GREEN },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'], supportsRTL: false }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    './plugins/withBackupRules.js',
    './plugins/withOptionalHardware.js',
    // The `primary` colours of src/theme/colors.ts.
    ['./plugins/withAccentColor.js', { light: '#1B7352', dark: '#7DD3AA' }],
    [
      'expo-camera',
      {
        cameraPermission: 'Steadyfork uses the camera to read product barcodes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Steadyfork uses Bluetooth to copy readings from your glucose meter.',
      },
    ],
    '@react-native-community/datetimepicker',
  ],
}

export default config
