const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const writeAndroidXml = require("./write-android-xml");

const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

/** From Android 12, `allowBackup: false` no longer stops a transfer to another phone. */
module.exports = function withNoDataExtraction(config) {
  const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
  const withRules = writeAndroidXml(config, "main/res/xml/data_extraction_rules.xml", {
    "data-extraction-rules": { "cloud-backup": nothing, "device-transfer": nothing },
  });

  return withAndroidManifest(withRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });
};
