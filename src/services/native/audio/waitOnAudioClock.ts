import { type AudioContext, ConstantSourceNode } from 'react-native-audio-api'

// Garbage collection of a source node unregisters its onEnded callback.
const pendingSources = new Set<ConstantSourceNode>()

/** Plays `delaySec` of silence. The audio thread reports its end, not a timer. */
export function waitOnAudioClock(
  context: AudioContext,
  delaySec: number,
  signal: AbortSignal
): Promise<void> {
  if (delaySec <= 0 || signal.aborted) return Promise.resolve()

  return new Promise((resolve) => {
    const source = new ConstantSourceNode(context, { offset: 0 })

    function finishWait(): void {
      source.onEnded = null
      pendingSources.delete(source)
      signal.removeEventListener('abort', handleAbort)
      resolve()
    }

    function handleAbort(): void {
      finishWait()
      source.stop()
    }

    pendingSources.add(source)
    signal.addEventListener('abort', handleAbort)
    source.onEnded = finishWait
    // An unconnected node is never processed, so it never ends.
    source.connect(context.destination)
    source.start()
    source.stop(context.currentTime + delaySec)
  })
}
