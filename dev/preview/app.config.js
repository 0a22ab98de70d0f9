const { version } = require('../../package.json');

module.exports = {
  name: 'Rampa',
  slug: 'rampa-preview',
  version,
  platforms: ['web'],
  // Expo resolves a relative favicon path against the working directory, so this one is absolute.
  web: { output: 'single', favicon: require.resolve('../../assets/brand/app-icon-small.png') },
};
