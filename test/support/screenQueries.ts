import { screen } from '@testing-library/react-native'

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name })
}

export function getSlider(name: string) {
  return screen.getByRole('adjustable', { name })
}

export function getRowElements() {
  return screen.getAllByTestId(/^row-\d+$/)
}
