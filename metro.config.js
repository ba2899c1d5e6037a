const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

// Other tools create and delete these directories, and Metro's watcher crashes
// when one disappears while it is being scanned.
const UNWATCHED_DIRECTORY_PATTERNS = [
  /[\\/]\.(data|hypothesis|venv|vite|vite-temp|\w+_cache)([\\/]|$)/,
  /[\\/]__pycache__([\\/]|$)/,
  /[\\/]output[\\/](e2e-data|playwright|preview|screenshots)([\\/]|$)/,
]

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
    blockList: UNWATCHED_DIRECTORY_PATTERNS,
    resolveRequest,
  },
})
