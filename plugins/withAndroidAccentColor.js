const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function assignColor(modConfig, value) {
  modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
    name: COLOR_NAME,
    value,
  });
  return modConfig;
}

function assignThemeAttribute(modConfig) {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
}

/** Colors Android's date and time dialogs and text selection handles, which default to teal. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, (modConfig) => assignColor(modConfig, light)],
    [withAndroidColorsNight, (modConfig) => assignColor(modConfig, dark)],
    [withAndroidStyles, assignThemeAttribute],
  ]);
};
