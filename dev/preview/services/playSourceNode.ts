/** Plays `source` and resolves when it ends or when `signal` aborts. */
export function playSourceNode(
  source: AudioScheduledSourceNode,
  signal: AbortSignal
): Promise<void> {
  return new Promise((resolve) => {
    function finishPlayback(): void {
      signal.removeEventListener('abort', finishPlayback)
      source.onended = null
      source.stop()
      source.disconnect()
      resolve()
    }

    source.connect(source.context.destination)
    source.onended = finishPlayback
    source.start()
    if (signal.aborted) finishPlayback()
    else signal.addEventListener('abort', finishPlayback)
  })
}
