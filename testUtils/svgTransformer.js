// Jest counterpart of Metro's SVG transformer: every .svg file becomes an empty Svg component.
module.exports = {
  process: () => ({
    code: "module.exports = require('react-native-svg').Svg;",
  }),
};
