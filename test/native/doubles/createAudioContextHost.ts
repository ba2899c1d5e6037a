function createSourceHost(offset: number) {
  return {
    offset: {
      value: offset,
      setValueAtTime() {},
      checkCurveExclusion: () => ({}),
    },
    onEnded: '0',
    isConnected: false,
    stopTimeSec: Infinity,
    connect() {
      this.isConnected = true
    },
    start() {},
    stop(stopTimeSec: number) {
      this.stopTimeSec = stopTimeSec
    },
  }
}

/** Doubles the JSI object behind react-native-audio-api's AudioContext. */
export function createAudioContextHost(
  invokeHandler: (handlerId: string) => void
) {
  return {
    state: 'suspended',
    currentTime: 0,
    destination: {},
    sources: [] as ReturnType<typeof createSourceHost>[],

    async resume() {
      this.state = 'running'
    },
    async suspend() {
      this.state = 'suspended'
    },
    createConstantSource({ offset = 1 }) {
      const source = createSourceHost(offset)
      this.sources.push(source)
      return source
    },

    /** Stands for the audio thread, which runs only in a running context. */
    renderAudio(durationSec: number) {
      if (this.state !== 'running') return
      this.currentTime += durationSec
      const endedSources = this.sources.filter(
        (source) => source.isConnected && source.stopTimeSec <= this.currentTime
      )
      this.sources = this.sources.filter(
        (source) => !endedSources.includes(source)
      )
      endedSources.forEach((source) => invokeHandler(source.onEnded))
    },
  }
}
