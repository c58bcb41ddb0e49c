const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const CAPACITY_MB = 512;

/** Raises AsyncStorage's total capacity on Android from its default of 6 MB. */
module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(CAPACITY_MB) },
    ];
    return gradleConfig;
  });
};
