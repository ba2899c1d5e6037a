import { createNotices } from './createNotices'

it('dismisses the current notice', () => {
  const { dismissNotice, showNotice, store } = createNotices()
  showNotice('Row excluded')

  dismissNotice(store.getState().notice!.id)

  expect(store.getState().notice).toBeNull()
})

it('keeps a notice when the one that it replaced is dismissed', () => {
  const { dismissNotice, showNotice, store } = createNotices()
  showNotice('That row is excluded.')
  const replacedId = store.getState().notice!.id
  showNotice('Row included')

  dismissNotice(replacedId)

  expect(store.getState().notice?.message).toBe('Row included')
})
