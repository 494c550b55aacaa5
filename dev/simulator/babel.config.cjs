// Metro looks for Babel's settings in its project root.

module.exports = { extends: '../../packages/mobile/babel.config.js' };
