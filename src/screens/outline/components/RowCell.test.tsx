import { act, render, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { CollapseTransitionProvider } from './CollapseTransitionProvider'
import { RowCell } from './RowCell'

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }))

const EXPANDED_ROWS = [
  { id: 'Breach', isCollapsed: false },
  { id: 'Custom', isCollapsed: false },
  { id: 'Damages', isCollapsed: false },
]
const COLLAPSED_ROWS = [
  { id: 'Breach', isCollapsed: true },
  { id: 'Damages', isCollapsed: false },
]

function Cells({ rows }) {
  return (
    <CollapseTransitionProvider visibleRows={rows}>
      {rows.map(({ id }, index) => (
        <RowCell key={id} testID={id} index={index} />
      ))}
    </CollapseTransitionProvider>
  )
}

function renderChange(previousRows, rows) {
  render(<Cells rows={previousRows} />)
  screen.rerender(<Cells rows={rows} />)
}

function getCellStyle(id) {
  return StyleSheet.flatten(screen.getByTestId(id).props.style)
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.mocked(useReducedMotion).mockReturnValue(false)
})

it('slides a following row up when a section collapses', () => {
  renderChange(EXPANDED_ROWS, COLLAPSED_ROWS)

  expect(getCellStyle('Damages')).toEqual({ transform: [{ translateY: 44 }] })
})

it('slides a following row down when a section expands', () => {
  renderChange(COLLAPSED_ROWS, EXPANDED_ROWS)

  expect(getCellStyle('Damages')).toEqual({ transform: [{ translateY: -44 }] })
})

it('fades in the rows of an expanded section', () => {
  renderChange(COLLAPSED_ROWS, EXPANDED_ROWS)

  expect(getCellStyle('Custom')).toEqual({ opacity: 0 })
})

it('does not move the section itself', () => {
  renderChange(EXPANDED_ROWS, COLLAPSED_ROWS)

  expect(getCellStyle('Breach')).toEqual({})
})

it('ends the transition within 250 ms', () => {
  renderChange(EXPANDED_ROWS, COLLAPSED_ROWS)

  act(() => jest.advanceTimersByTime(250))

  expect(getCellStyle('Damages')).toEqual({})
})

it('has no transition with Reduce Motion', () => {
  jest.mocked(useReducedMotion).mockReturnValue(true)

  renderChange(EXPANDED_ROWS, COLLAPSED_ROWS)

  expect(getCellStyle('Damages')).toEqual({})
})

it('has no transition when a revision removes a row', () => {
  renderChange(EXPANDED_ROWS, EXPANDED_ROWS.toSpliced(1, 1))

  expect(getCellStyle('Damages')).toEqual({})
})
