declare module 'espeak-ng' {
  type EspeakOptions = {
    arguments: string[]
    instantiateWasm(
      imports: WebAssembly.Imports,
      onInstance: (instance: WebAssembly.Instance) => void
    ): unknown
  }
  type EspeakModule = {
    FS: { readFile(path: string): Uint8Array<ArrayBuffer> }
  }

  export default function runEspeak(
    options: EspeakOptions
  ): Promise<EspeakModule>
}
