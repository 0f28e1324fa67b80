// Google Play infers required hardware from the permissions and hides the app from phones that
// lack it. The app works without a camera and without Bluetooth, whose scan needs location.
const { withAndroidManifest } = require('expo/config-plugins')

const OPTIONAL_FEATURES = [
  'android.hardware.bluetooth',
  'android.hardware.bluetooth_le',
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.location',
  'android.hardware.location.gps',
  'android.hardware.location.network',
]

function declareOptionalFeatures(config) {
  const { manifest } = config.modResults
  const otherFeatures = (manifest['uses-feature'] ?? []).filter(
    (feature) => !OPTIONAL_FEATURES.includes(feature.$['android:name']),
  )
  manifest['uses-feature'] = [
    ...otherFeatures,
    ...OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    })),
  ]
  return config
}

module.exports = function withOptionalHardware(config) {
  return withAndroidManifest(config, declareOptionalFeatures)
}
