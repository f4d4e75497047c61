const { basename } = require('node:path');

// jest-expo gives every asset the same number, so that a test could not tell two sounds apart.
exports.process = (_, path) => ({ code: `module.exports = 'asset:///${basename(path)}';` });
