import { execFileSync } from 'node:child_process'

/** Returns the command's stdout, or throws when its exit status is not 0. */
export function runCommand(executablePath: string, args: string[]): string {
  return execFileSync(executablePath, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
}

export function runReactNativeCli(args: string[]): string {
  return runCommand('node_modules/.bin/react-native', args)
}
