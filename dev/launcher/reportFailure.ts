/** Prints the instructions in `error`, without a stack trace, and fails the run. */
export function reportFailure(error: Error): void {
  console.error(error.message)
  process.exitCode = 1
}
