// In tests an asset is its file name, so that a test can tell which clip was played.
const { basename } = require('node:path');

module.exports = { process: (_, path) => ({ code: `module.exports = ${JSON.stringify(basename(path))};` }) };
