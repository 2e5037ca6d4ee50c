/** Returns a Metro `config` in which an imported .svg file is a React component. */
function addSvgTransformer(config) {
  const { transformer, resolver } = config;
  return {
    ...config,
    transformer: {
      ...transformer,
      babelTransformerPath:
        require.resolve('react-native-svg-transformer/expo'),
    },
    resolver: {
      ...resolver,
      assetExts: resolver.assetExts.filter((extension) => extension !== 'svg'),
      sourceExts: [...resolver.sourceExts, 'svg'],
    },
  };
}

module.exports = { addSvgTransformer };
