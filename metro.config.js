const { getDefaultConfig } = require('expo/metro-config');

const { addSvgTransformer } = require('./bin/addSvgTransformer');

module.exports = addSvgTransformer(getDefaultConfig(__dirname));
