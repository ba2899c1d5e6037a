import { act, renderHook } from '@testing-library/react-native'
import { createStore } from 'zustand'
import { useDeferredStore } from './useDeferredStore'

function renderAndChangeStore() {
  const store = createStore(() => ({ rowIndex: 0 }))
  const { result } = renderHook(() =>
    useDeferredStore(store, ({ rowIndex }) => rowIndex)
  )
  act(() => store.setState({ rowIndex: 1 }))
  return result
}

beforeEach(() => {
  jest.useFakeTimers()
})

it('does not render when the store changes', () => {
  expect(renderAndChangeStore().current).toBe(0)
})

it('renders the new value on the next frame', () => {
  const result = renderAndChangeStore()

  act(() => jest.runOnlyPendingTimers())

  expect(result.current).toBe(1)
})
