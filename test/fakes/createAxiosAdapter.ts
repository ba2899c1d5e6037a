import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios'

export type FakeResponse = { status: number; data?: unknown }

/** Like the real adapters, this one rejects a response with an error status. */
export function createAxiosAdapter(
  handleRequest: (
    request: InternalAxiosRequestConfig
  ) => FakeResponse | Promise<FakeResponse>
): AxiosAdapter {
  return async (config) => {
    const { status, data } = await handleRequest(config)
    const response = { status, data, config, statusText: '', headers: {} }
    if (status < 400) return response
    const message = `Request failed with status ${status}`
    throw new AxiosError(message, undefined, config, undefined, response)
  }
}
