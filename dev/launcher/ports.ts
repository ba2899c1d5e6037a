import { once } from 'node:events'
import net from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'

const POLL_INTERVAL_MS = 250

export function getLocalUrl(port: number): string {
  return `http://localhost:${port}`
}

async function isPortInUse(port: number): Promise<boolean> {
  const socket = net.connect(port, 'localhost')
  try {
    await once(socket, 'connect')
    return true
  } catch {
    return false
  } finally {
    socket.destroy()
  }
}

/** Throws if a port is in use, naming the variable that selects another. */
export async function assertPortsAreFree(
  portsByVariable: Record<string, number>
): Promise<void> {
  for (const [variable, port] of Object.entries(portsByVariable)) {
    if (await isPortInUse(port)) {
      throw new Error(
        `Port ${port} is in use. Stop the process that listens on it, or set ${variable} to another port.`
      )
    }
  }
}

/** Resolves once every port accepts connections. */
export async function waitForPorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    while (!(await isPortInUse(port))) {
      // An unreferenced timer lets Node exit when the processes have stopped.
      await sleep(POLL_INTERVAL_MS, undefined, { ref: false })
    }
  }
}
