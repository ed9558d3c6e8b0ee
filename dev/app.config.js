const { expo } = require('../app.json');

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  experiments: { ...expo.experiments, typedRoutes: false },
};
