// Colours Android's date, time and picker dialogs, which otherwise use AppCompat's teal.
const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins')

const COLOR_NAME = 'colorAccent'

const createColorMod = (value) => (config) => {
  config.modResults = Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value })
  return config
}

function referenceColor(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  })
  return config
}

module.exports = function withAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, referenceColor],
  ])
}
