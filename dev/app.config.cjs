const { expo } = require('../app.json');

// `npm run demo` runs this folder as an Expo project, for the web only.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  platforms: ['web'],
  web: { ...expo.web, favicon: `../${expo.web.favicon}` },
  plugins: expo.plugins.filter(([name]) => name === 'expo-router'),
  experiments: { ...expo.experiments, typedRoutes: false },
};
