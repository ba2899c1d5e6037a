const MAX_TAP_DISTANCE = 10

/** A phone reports no tap after a drag, whereas a mouse drag ends in a click. */
export function suppressClickAfterDrag(): void {
  let startX = 0

  function handlePointerDown({ clientX }: PointerEvent): void {
    startX = clientX
  }

  function handleClick(event: PointerEvent): void {
    const isDrag =
      event.pointerType === 'mouse' &&
      Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE
    if (isDrag) event.stopPropagation()
  }

  window.addEventListener('pointerdown', handlePointerDown, { capture: true })
  window.addEventListener('click', handleClick, { capture: true })
}
