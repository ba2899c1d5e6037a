import { assertPortsAreFree, getLocalUrl } from './ports'
import type { LauncherConfig } from './readConfig'
import type { ProcessGroup } from './runProcessGroups'

/** Returns the processes of Metro and the browser preview. */
export async function prepareApp(
  config: LauncherConfig
): Promise<ProcessGroup> {
  const { metroPort, previewPort } = config
  await assertPortsAreFree({ METRO_PORT: metroPort, PREVIEW_PORT: previewPort })
  return {
    commands: [
      {
        name: 'preview',
        command: `vite --config dev/preview/vite.config.mts --port ${previewPort} --strictPort`,
        env: { VITE_API_URL: getLocalUrl(config.apiPort) },
      },
      {
        name: 'metro',
        command: `react-native start --port ${metroPort} --no-interactive`,
      },
    ],
    ports: [previewPort, metroPort],
    addresses: {
      'Browser preview': getLocalUrl(previewPort),
      Metro: getLocalUrl(metroPort),
    },
  }
}
