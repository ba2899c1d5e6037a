import runEspeak from 'espeak-ng'
import wasmUrl from 'espeak-ng/dist/espeak-ng.wasm?url'

const NORMAL_WORDS_PER_MINUTE = 170

export type SynthesisRequest = { text: string; speed: number; voiceId: string }

const wasmModule = WebAssembly.compileStreaming(fetch(wasmUrl))

async function synthesizeWav({
  text,
  speed,
  voiceId,
}: SynthesisRequest): Promise<ArrayBuffer> {
  const wordsPerMinute = String(Math.round(NORMAL_WORDS_PER_MINUTE * speed))
  const espeak = await runEspeak({
    arguments: [
      '-v',
      voiceId,
      '-s',
      wordsPerMinute,
      '-z',
      '-w',
      'out.wav',
      '--',
      text,
    ],
    instantiateWasm: async (imports, onInstance) =>
      onInstance(await WebAssembly.instantiate(await wasmModule, imports)),
  })
  return espeak.FS.readFile('out.wav').buffer
}

// Each request brings the port on which it is answered; null means failure.
self.onmessage = async ({ data, ports }: MessageEvent<SynthesisRequest>) => {
  ports[0].postMessage(await synthesizeWav(data).catch(() => null))
}
