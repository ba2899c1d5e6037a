import { spawnSync } from 'node:child_process'

/** Returns the command's stdout, or throws when its exit status is not 0. */
export function runCommand(executablePath: string, args: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(executablePath, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
  if (error) throw error
  if (status !== 0) {
    throw new Error(`${executablePath} exited with status ${status}\n${stderr}`)
  }
  return stdout
}

export function runReactNativeCli(args: string[]): string {
  return runCommand('node_modules/.bin/react-native', args)
}
