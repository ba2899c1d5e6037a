import '@/i18n'
import { format } from 'node:util'

let consoleMessages: string[] = []

function recordMessage(...values: unknown[]): void {
  consoleMessages.push(format(...values))
}

// A test that expects a warning or an error replaces these spies.
beforeEach(() => {
  consoleMessages = []
  jest.spyOn(console, 'warn').mockImplementation(recordMessage)
  jest.spyOn(console, 'error').mockImplementation(recordMessage)
})

afterEach(() => {
  expect(consoleMessages).toEqual([])
})
