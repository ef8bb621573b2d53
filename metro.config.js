const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app imports server/src/contract/ only, so Metro need not watch the server's packages and data.
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/](node_modules|\.data)[\\/]/];

module.exports = config;
