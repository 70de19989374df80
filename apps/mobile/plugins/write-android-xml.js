const path = require("node:path");

const { withDangerousMod, XML } = require("expo/config-plugins");

/** Writes a file of our own under `android/app/src`, where Expo has no mod for it. */
module.exports = function writeAndroidXml(config, file, xml) {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const target = path.join(mod.modRequest.platformProjectRoot, "app/src", file);
      await XML.writeXMLAsync({ path: target, xml });
      return mod;
    },
  ]);
};
