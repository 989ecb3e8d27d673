const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } =
  require('../app.json').expo;

// This project only serves JavaScript. The native settings of app.json, with their paths relative
// to the root, apply when the root project is built. Route types come from the root project too.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments: { ...experiments, typedRoutes: false },
};
