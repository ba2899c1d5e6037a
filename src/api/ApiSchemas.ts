import type { components } from './schema'

/** The server's request and response bodies, generated from openapi.json. */
export type ApiSchemas = components['schemas']
