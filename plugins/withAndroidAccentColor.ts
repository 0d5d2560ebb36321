import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

/** Colours the date dialog, the text cursor and the selection handles, which default to teal. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  for (const [withColors, value] of [
    [withAndroidColors, light],
    [withAndroidColorsNight, dark],
  ] as const) {
    config = withColors(config, (modConfig) => {
      modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
        name: COLOR_NAME,
        value,
      });
      return modConfig;
    });
  }

  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
