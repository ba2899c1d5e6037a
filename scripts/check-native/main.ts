// Runs the steps of a phone build that need neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { checkAutolinking } from './checkAutolinking'
import { checkCodegen } from './checkCodegen'
import { checkReleaseBundle } from './checkReleaseBundle'
import { PLATFORM_NAMES } from './platformNames'

const outputDirectory = mkdtempSync(join(tmpdir(), 'obiter-check-native-'))
try {
  checkAutolinking()
  checkCodegen(join(outputDirectory, 'codegen'))
  for (const platformName of PLATFORM_NAMES) {
    checkReleaseBundle(platformName, outputDirectory)
  }
} finally {
  rmSync(outputDirectory, { recursive: true })
}
