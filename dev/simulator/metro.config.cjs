// The app's Metro settings, with this folder's index.js as `index.bundle`.

const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../packages/mobile/metro.config');

module.exports = mergeConfig(appConfig, { projectRoot: __dirname });
