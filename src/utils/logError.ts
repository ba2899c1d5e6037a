/** Logs a failure that the user can do nothing about and that loses no data. */
export function logError(error: unknown): void {
  console.error(error)
}
