const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require("expo/config-plugins");

const { Colors, Styles } = AndroidConfig;

const accent = (value) => (mod) => {
  mod.modResults = Colors.assignColorValue(mod.modResults, { name: "colorAccent", value });
  return mod;
};

/** Android draws its time dialog and text handles in the theme's accent, which starts as teal. */
module.exports = function withDialogAccent(config) {
  const withLight = withAndroidColors(config, accent("#2C5745"));
  const withBoth = withAndroidColorsNight(withLight, accent("#8FC3AA"));

  return withAndroidStyles(withBoth, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorAccent",
    });
    return mod;
  });
};
