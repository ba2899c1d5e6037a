/** Runs in the page. Lists unlabeled or small controls and clipped text. */
export function findLayoutFaults(minTouchSize: number): string[] {
  const controlSelector =
    'input, [role=button], [role=radio], [role=slider], [role=switch], [role=tab]'
  const faults: string[] = []

  function selectShown(selector: string): Element[] {
    const elements = document.querySelectorAll(`#app :is(${selector})`)
    return [...elements].filter(
      (element) => !element.closest('[aria-hidden=true]')
    )
  }

  for (const control of selectShown(controlSelector)) {
    const label = control.ariaLabel || control.textContent
    const { width, height } = control.getBoundingClientRect()
    if (!label) faults.push(`No label: ${control.outerHTML.slice(0, 80)}`)
    if (Math.round(Math.min(width, height)) < minTouchSize) {
      faults.push(`Target of ${width} x ${height}: ${label}`)
    }
  }

  for (const text of selectShown('[dir=auto], [role=slider]')) {
    const { right } = text.getBoundingClientRect()
    const isSwiped = text.closest('[style*="translateX(116px)"]') !== null
    if (Math.floor(right) > window.innerWidth && !isSwiped) {
      faults.push(`Outside the screen: ${text.textContent}`)
    }
  }
  return faults
}
