import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { XMLParser } from 'fast-xml-parser'
import { name as appName } from '../../app.json'

const MAIN_DIRECTORY = 'android/app/src/main'
const REPEATED_TAGS = ['uses-permission', 'intent-filter', 'data']

const manifestXml = readFileSync(
  `${MAIN_DIRECTORY}/AndroidManifest.xml`,
  'utf8'
)
const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tagName) => REPEATED_TAGS.includes(tagName),
}).parse(manifestXml, true)

type Attributes = Record<string, string>
type IntentFilter = { action: Attributes; data?: Attributes[] }

function getIntentData(actionName: string) {
  const filters: IntentFilter[] = manifest.application.activity['intent-filter']
  return filters
    .filter(
      ({ action }) => action.name === `android.intent.action.${actionName}`
    )
    .flatMap(({ data }) => data)
}

it('queries speech engines', () => {
  expect(manifest.queries.intent.action.name).toBe(
    'android.intent.action.TTS_SERVICE'
  )
})

it('requests only the permissions that playback and the network need', () => {
  const permissions: Attributes[] = manifest['uses-permission']

  const names = permissions
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name)

  expect(names).toEqual([
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.INTERNET',
  ])
})

it('declares the media playback service of the audio library', () => {
  const { name, foregroundServiceType } = manifest.application.service
  const sourcePath = `node_modules/react-native-audio-api/android/src/main/java/${name.replaceAll('.', '/')}.kt`

  expect(foregroundServiceType).toBe('mediaPlayback')
  expect(existsSync(sourcePath)).toBe(true)
})

it('keeps user data out of cloud backups', () => {
  expect(manifest.application.allowBackup).toBe('false')
})

it.each(['SEND', 'VIEW'])(
  'accepts each outline format through %s',
  (actionName) => {
    expect(getIntentData(actionName)).toEqual(
      expect.arrayContaining([
        { mimeType: 'text/plain' },
        { mimeType: 'text/markdown' },
        { mimeType: 'text/x-opml' },
        { mimeType: 'application/octet-stream' },
        {
          mimeType:
            'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
        },
      ])
    )
  }
)

it('registers the obiter URL scheme', () => {
  expect(getIntentData('VIEW')).toContainEqual({ scheme: 'obiter' })
})

it('starts the component that the entry registers', () => {
  expect(
    readFileSync(`${MAIN_DIRECTORY}/java/app/obiter/MainActivity.kt`, 'utf8')
  ).toContain(`COMPONENT_NAME = "${appName}"`)
})

it('defines each resource that it references', () => {
  const resourcePaths = readdirSync(`${MAIN_DIRECTORY}/res`, {
    recursive: true,
    encoding: 'utf8',
  })
  const xml = resourcePaths
    .filter((path) => path.endsWith('.xml'))
    .map((path) => readFileSync(`${MAIN_DIRECTORY}/res/${path}`, 'utf8'))
    .concat(manifestXml)
    .join('')
  // AppCompat defines the resources whose names start with abc_.
  const references = [...xml.matchAll(/@(\w+)\/(?!abc_)(\w+)/g)]

  const undefinedReferences = references
    .filter(([, type, name]) => !xml.includes(`<${type} name="${name}"`))
    .filter(
      ([, type, name]) =>
        !resourcePaths.some(
          (path) => path.startsWith(type) && path.includes(`/${name}.`)
        )
    )
    .map(([reference]) => reference)

  expect(undefinedReferences).toEqual([])
})
