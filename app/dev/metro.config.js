module.exports = require('../browser/create-metro-config').createMetroConfig(__dirname);
