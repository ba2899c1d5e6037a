import { waitForChangeEvent } from './waitForChangeEvent'

function openSocket() {
  const socket = {
    send: jest.fn(),
    close: jest.fn(),
    onopen: jest.fn(),
    onmessage: jest.fn(),
    onclose: jest.fn(),
  }
  const WebSocket = jest.fn(() => socket)
  Object.assign(globalThis, { WebSocket })
  const abortController = new AbortController()
  const result = waitForChangeEvent(
    'https://api.example/dropbox/events',
    { token: 'stored-token', cursor: 'cursor-1' },
    abortController.signal
  )
  return { WebSocket, abortController, result, socket }
}

it('sends the token in the first message and not in the URL', () => {
  const { WebSocket, socket } = openSocket()

  socket.onopen()

  expect(WebSocket).toHaveBeenCalledWith('wss://api.example/dropbox/events')
  expect(socket.send).toHaveBeenCalledWith(
    '{"token":"stored-token","cursor":"cursor-1"}'
  )
})

it('resolves on a change event', async () => {
  const { result, socket } = openSocket()

  socket.onmessage({ data: '{"type":"changed"}' })
  socket.onclose()

  await expect(result).resolves.toBeUndefined()
})

it.each(['{"type":"error","code":"link_expired"}', 'not JSON'])(
  'rejects when the socket closes after %s',
  async (data) => {
    const { result, socket } = openSocket()

    socket.onmessage({ data })
    socket.onclose()

    await expect(result).rejects.toMatchObject({ code: 'serverError' })
  }
)

it('closes the socket on abort', async () => {
  const { abortController, result, socket } = openSocket()
  socket.onopen()

  abortController.abort()
  await result

  expect(socket.close).toHaveBeenCalledTimes(1)
})

it('closes a socket that opens after the abort, as on Android', () => {
  const { abortController, socket } = openSocket()
  abortController.abort()
  socket.close.mockClear()

  socket.onopen()

  expect(socket.close).toHaveBeenCalledTimes(1)
  expect(socket.send).not.toHaveBeenCalled()
})
