const path = require('node:path');

const config = require('../scripts/createMetroConfig')(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
