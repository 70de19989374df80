const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/**
 * AsyncStorage stops at 6 MB on Android. Decades of records pass that, and an import holds the old
 * records and the new at once.
 */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((line) => line.key !== KEY),
      { type: "property", key: KEY, value: "128" },
    ];
    return mod;
  });
};
