const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's limit on Android from 6 MB, which a week offline could fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: '200' },
    ];
    return gradleConfig;
  });
