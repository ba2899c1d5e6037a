import { z } from 'zod'
import { CloudFolderError } from '@/services/CloudFolder'
import { parseJson } from '@/utils/parseJson'

const changeEventSchema = z.object({ type: z.literal('changed') })

/** The server answers the first message with one event and then closes. */
export function waitForChangeEvent(
  eventsUrl: string,
  firstMessage: { token: string; cursor: string },
  signal: AbortSignal
): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) return resolve()

    const socket = new WebSocket(eventsUrl.replace(/^http/, 'ws'))
    socket.onopen = () => {
      // Android ignores close() on a socket that is still connecting.
      if (signal.aborted) socket.close()
      else socket.send(JSON.stringify(firstMessage))
    }
    socket.onmessage = ({ data }) => {
      if (changeEventSchema.safeParse(parseJson(data)).success) resolve()
    }
    socket.onclose = () => reject(new CloudFolderError('serverError'))
    signal.addEventListener('abort', () => {
      resolve()
      socket.close()
    })
  })
}
