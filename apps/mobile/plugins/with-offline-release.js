const writeAndroidXml = require("./write-android-xml");

const DEBUG_ONLY = ["android.permission.INTERNET", "android.permission.SYSTEM_ALERT_WINDOW"];

/**
 * Takes the network away from release builds. `blockedPermissions` would also take it from debug
 * builds, which load their code from Metro.
 */
module.exports = function withOfflineRelease(config) {
  return writeAndroidXml(config, "release/AndroidManifest.xml", {
    manifest: {
      $: {
        "xmlns:android": "http://schemas.android.com/apk/res/android",
        "xmlns:tools": "http://schemas.android.com/tools",
      },
      "uses-permission": DEBUG_ONLY.map((name) => ({
        $: { "android:name": name, "tools:node": "remove" },
      })),
    },
  });
};
