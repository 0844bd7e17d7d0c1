const { expo } = require('../app.json');

// This project only serves JavaScript. Native builds use the configuration in the root.
const { name, slug, scheme, version, orientation, userInterfaceStyle, backgroundColor } = expo;

module.exports = { name, slug, scheme, version, orientation, userInterfaceStyle, backgroundColor };
