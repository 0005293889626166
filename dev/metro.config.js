const { createMetroConfig } = require('../tools/build/createMetroConfig');

module.exports = createMetroConfig(__dirname);
