import { readFileSync, statSync } from 'node:fs'
import { join, relative } from 'node:path'
import type { PlatformName } from './platformNames'
import { runCommand, runReactNativeCli } from './runCommand'

const HERMESC_HOST = process.platform === 'darwin' ? 'osx' : 'linux64'
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_HOST}-bin/hermesc`

const DEVELOPMENT_PATH_PATTERNS = [
  /^(bench|dev|e2e|scripts|test)\//,
  /^src\/.*\.test\.tsx?$/,
  /node_modules\/(espeak-ng|idb-keyval|react-dom|react-native-web|sql\.js)\//,
]

function assertNoDevelopmentModules(sourceMapPath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8')
  )
  const developmentPaths = sourceMap.sources
    .map((sourcePath) => relative('.', sourcePath))
    .filter((path) =>
      DEVELOPMENT_PATH_PATTERNS.some((pattern) => pattern.test(path))
    )
  if (developmentPaths.length > 0) {
    throw new Error(
      `The release bundle contains ${developmentPaths.join(', ')}`
    )
  }
}

/** Bundles index.js, checks its modules and compiles it to Hermes bytecode. */
export function checkReleaseBundle(
  platformName: PlatformName,
  outputDirectory: string
): void {
  const bundlePath = join(outputDirectory, `${platformName}.jsbundle`)
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = `${bundlePath}.hbc`

  runReactNativeCli([
    'bundle',
    `--platform=${platformName}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ])
  assertNoDevelopmentModules(sourceMapPath)
  // Optimization takes five times as long and finds no further errors.
  runCommand(HERMESC_PATH, [
    '-O0',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ])

  const sizeMb = statSync(bundlePath).size / 1e6
  console.log(
    `Release bundle for ${platformName}: ${sizeMb.toFixed(1)} MB, compiled by hermesc`
  )
}
