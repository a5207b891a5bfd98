const { expo } = require('../app.json');
const { version } = require('../package.json');

const { name, slug, scheme, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  web: { favicon: '../assets/splash.png' },
};
