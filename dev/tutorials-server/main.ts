// A stand-in for `GET /tutorials` that needs neither Python nor PostgreSQL:
//   npm run dev:tutorials-server -- --mode ok|timeout|error --port 8000
// It serves no video, so opening its tutorial shows the player's error state.
import { createServer, type ServerResponse } from 'node:http'
import { parseArgs } from 'node:util'
import { z } from 'zod'
import type { components } from '@/api/schema'

type Tutorial = components['schemas']['TutorialResponse']
type ErrorBody = components['schemas']['ErrorResponse']

const optionsSchema = z.object({
  mode: z.enum(['ok', 'timeout', 'error']).default('ok'),
  port: z.coerce.number().int().positive().default(8000),
})
const { values } = parseArgs({
  options: { mode: { type: 'string' }, port: { type: 'string' } },
})
const { mode, port } = optionsSchema.parse(values)
const baseUrl = `http://localhost:${port}`
const tutorials: Tutorial[] = [
  {
    id: 't1',
    title: 'Getting started',
    durationSec: 185,
    videoUrl: `${baseUrl}/media/t1.mp4`,
    order: 1,
  },
]

function sendJson(
  response: ServerResponse,
  statusCode: number,
  body: Tutorial[] | ErrorBody
): void {
  response.writeHead(statusCode, {
    'Access-Control-Allow-Origin': '*',
    'Content-Type': 'application/json',
  })
  response.end(JSON.stringify(body))
}

const server = createServer((request, response) => {
  if (mode === 'timeout') {
    return
  }
  if (mode === 'error') {
    sendJson(response, 500, { code: 'internal_error', message: 'mode=error' })
  } else if (request.url === '/tutorials') {
    sendJson(response, 200, tutorials)
  } else {
    sendJson(response, 404, { code: 'not_found', message: 'Not Found' })
  }
})

server.listen(port, '127.0.0.1', () => {
  console.log(`Tutorials stand-in (mode=${mode}): ${baseUrl}/tutorials`)
})
