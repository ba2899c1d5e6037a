const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

/** Selects jschardet's browser build, because its default imports node:zlib. */
function resolveRequest(context, moduleName, platform) {
  const resolutionContext =
    moduleName === 'jschardet'
      ? { ...context, unstable_conditionNames: ['browser'] }
      : context
  return context.resolveRequest(resolutionContext, moduleName, platform)
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Metro would otherwise crawl and watch the server's packages and data.
    blockList: [/[\\/]\.venv[\\/]/, /[\\/]\.data[\\/]/],
    resolveRequest,
  },
})
