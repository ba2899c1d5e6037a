import { existsSync } from 'node:fs'
import { dependencies } from '../../package.json'
import { PLATFORM_NAMES } from './platformNames'
import { runReactNativeCli } from './runCommand'

/** Throws unless each dependency with native code links on both platforms. */
export function checkAutolinking(): void {
  const config = JSON.parse(runReactNativeCli(['config']))
  const packageNames = Object.keys(dependencies).filter((packageName) =>
    existsSync(`node_modules/${packageName}/android`)
  )

  for (const platformName of PLATFORM_NAMES) {
    if (!config.project[platformName]) {
      throw new Error(`The CLI found no ${platformName} project`)
    }
    const unlinkedNames = packageNames.filter(
      (packageName) =>
        !config.dependencies[packageName]?.platforms[platformName]
    )
    if (unlinkedNames.length > 0) {
      throw new Error(
        `Not autolinked on ${platformName}: ${unlinkedNames.join(', ')}`
      )
    }
  }
  console.log(`Autolinking: ${packageNames.length} libraries on both platforms`)
}
