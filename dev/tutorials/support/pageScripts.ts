// These functions run in the recorded pages. They make speech, audio delays and
// CSS animations follow Playwright's clock instead of real time.

declare global {
  /** Advances CSS animations and returns whether the page needs a new capture. */
  var advanceAnimations: (durationMs: number) => boolean
}

export function installAnimationStepper(): void {
  let hasChanged = true
  function markChanged(): void {
    hasChanged = true
  }
  new MutationObserver(markChanged).observe(document, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  })
  for (const type of ['scroll', 'input', 'focusin'])
    document.addEventListener(type, markChanged, { capture: true })

  globalThis.advanceAnimations = (durationMs) => {
    const animations = document.getAnimations()
    for (const animation of animations)
      animation.currentTime = Number(animation.currentTime) + durationMs
    const needsCapture = hasChanged || animations.length > 0
    hasChanged = false
    return needsCapture
  }
}

/** Reports each word of an utterance at about 170 words a minute at rate 1. */
export function installPacedSpeech(): void {
  const WORD_BASE_DURATION_MS = 140
  const CHARACTER_DURATION_MS = 40
  let timeoutId: number | undefined

  speechSynthesis.cancel = () => clearTimeout(timeoutId)
  speechSynthesis.speak = (utterance) => {
    const matches = Array.from(utterance.text.matchAll(/[\w'’-]+/g))

    function reportNextWord(): void {
      const match = matches.shift()
      if (!match) return void utterance.dispatchEvent(new Event('end'))

      const range = { charIndex: match.index, charLength: match[0].length }
      utterance.dispatchEvent(Object.assign(new Event('boundary'), range))
      const durationMs =
        WORD_BASE_DURATION_MS + CHARACTER_DURATION_MS * range.charLength
      timeoutId = window.setTimeout(reportNextWord, durationMs / utterance.rate)
    }
    reportNextWord()
  }
}

/** The preview times each pause with a ConstantSourceNode on the audio clock. */
export function installAudioClock(): void {
  Object.defineProperty(BaseAudioContext.prototype, 'currentTime', {
    get: () => performance.now() / 1000,
  })
  ConstantSourceNode.prototype.stop = function (stopTimeSec = 0) {
    const delayMs = stopTimeSec * 1000 - performance.now()
    setTimeout(() => this.dispatchEvent(new Event('ended')), delayMs)
  }
}
