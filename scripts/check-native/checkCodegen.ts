import { readdirSync } from 'node:fs'
import { runReactNativeCli } from './runCommand'

/** Throws unless codegen accepts the specification of each native library. */
export function checkCodegen(outputDirectory: string): void {
  runReactNativeCli([
    'codegen',
    '--path=.',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ])

  const entries = readdirSync(outputDirectory, {
    recursive: true,
    withFileTypes: true,
  })
  const fileCount = entries.filter((entry) => entry.isFile()).length
  if (fileCount === 0)
    throw new Error(`Codegen wrote no file to ${outputDirectory}`)
  console.log(`Codegen: ${fileCount} files`)
}
