const { expo } = require('../app.json');

// Route types come from the root project, which holds src/app.
module.exports = { ...expo, experiments: { ...expo.experiments, typedRoutes: false } };
