const { getConfig } = require('expo/config');

const { plugins, icon, android, ...config } = getConfig(`${module.path}/..`, {
  skipPlugins: true,
}).exp;

// Plugins and icons matter only to native builds, which the repository root makes.
module.exports = {
  ...config,
  platforms: ['ios', 'android', 'web'],
  experiments: { reactCompiler: true },
};
