import { join } from 'node:path'
import { transformAsync } from '@babel/core'
import { defineConfig, type Plugin } from 'vite'

// The .web extensions select the libraries' own browser files; src/ has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
]

// Reanimated needs this Babel plugin in the app and in gesture-handler.
const workletsPlugin = {
  name: 'worklets',
  async transform(code: string, filename: string) {
    if (/node_modules\/(?!react-native-gesture-handler\/)/.test(filename))
      return
    if (!/\.[jt]sx?$/.test(filename) || !/reanimated|'worklet'/i.test(code))
      return

    const result = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    })
    return { code: result?.code ?? code, map: result?.map }
  },
} satisfies Plugin

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [workletsPlugin],
  define: {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env': '{}',
  },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: join(import.meta.dirname, '../../src/') },
    ],
    extensions,
  },
  optimizeDeps: {
    include: ['espeak-ng'],
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
    },
  },
  worker: { format: 'es' },
  build: {
    outDir: join(import.meta.dirname, '../../output/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
}))
