import type { ReactNode } from 'react'
import { Icon } from './Icon'

type RadioIconProps = { isSelected: boolean }

export function RadioIcon({ isSelected }: RadioIconProps): ReactNode {
  return isSelected ? (
    <Icon name="circle-check" size={22} color="primary" />
  ) : (
    <Icon name="circle" size={22} color="textMuted" />
  )
}
