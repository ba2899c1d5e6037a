import { PassThrough } from 'node:stream'
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently'
import { waitForPorts } from './ports'
import { PROJECT_DIRECTORY } from './readConfig'

const LABEL_WIDTH = 20

export type ProcessGroup = {
  commands: ConcurrentlyCommandInput[]
  /** The group is ready when all of these accept connections. */
  ports: number[]
  addresses: Record<string, string>
}

function printAddresses(groups: ProcessGroup[]): void {
  const lines = groups
    .flatMap((group) => Object.entries(group.addresses))
    .map(([label, address]) => `  ${label.padEnd(LABEL_WIDTH)}${address}`)
  console.log(`\nObiter is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`)
}

function createOutputStream(): PassThrough {
  const outputStream = new PassThrough()
  outputStream.pipe(process.stdout)
  // Each process gets SIGINT from the terminal and again from concurrently, and
  // Python answers the second with a traceback. After SIGHUP, writes fail.
  for (const signal of ['SIGINT', 'SIGHUP']) {
    process.once(signal, () => outputStream.unpipe().resume())
  }
  return outputStream
}

/**
 * Starts every process and resolves when all are ready. Ctrl-C, or the exit of
 * any one process, stops them all.
 */
export async function runProcessGroups(groups: ProcessGroup[]): Promise<void> {
  const { result } = concurrently(
    groups.flatMap((group) => group.commands),
    {
      cwd: PROJECT_DIRECTORY,
      killOthersOn: ['failure', 'success'],
      // Celery restarts on the SIGHUP of a closed terminal instead of exiting.
      killSignal: 'SIGKILL',
      outputStream: createOutputStream(),
      padPrefix: true,
      prefixColors: ['auto'],
    }
  )
  result.catch(() => {
    process.exitCode = 1
  })
  await waitForPorts(groups.flatMap((group) => group.ports))
  printAddresses(groups)
}
