type Fiber = {
  return: Fiber | null
  memoizedProps: {
    allowFontScaling?: boolean
    maxFontSizeMultiplier?: number
  } | null
}

/** Runs in the page. Scales text as a phone does; react-native-web cannot. */
export function setFontScale(fontScale: number): void {
  function getMaxScale(fiber: Fiber | null): number {
    if (!fiber) return Infinity
    if (fiber.memoizedProps?.allowFontScaling === false) return 1
    return (
      fiber.memoizedProps?.maxFontSizeMultiplier ?? getMaxScale(fiber.return)
    )
  }

  for (const animation of document.getAnimations()) {
    if (animation.id === 'fontScale') animation.cancel()
  }
  if (fontScale === 1) return

  for (const element of document.querySelectorAll('#app [dir=auto]')) {
    const fiberEntry = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber')
    )
    const scale = Math.min(fontScale, getMaxScale(fiberEntry?.[1]))
    const { fontSize, lineHeight } = getComputedStyle(element)
    // An animation overrides the style without changing what React wrote.
    element.animate(
      {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight:
          lineHeight === 'normal'
            ? lineHeight
            : `calc(${lineHeight} * ${scale})`,
      },
      { id: 'fontScale', fill: 'forwards' }
    )
  }
}
