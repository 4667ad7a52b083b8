// The app's own config, root folder included, so that the two builds share Metro's cache.
module.exports = require('../metro.config.cjs');
