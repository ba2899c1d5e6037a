import { spawnSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { basename } from 'node:path'
import plist from 'plist'
import xcode from 'xcode'
import { name as appName } from '../../app.json'

type FileReference = { path?: string; sourceTree?: string }

function readAppFile(fileName: string) {
  return readFileSync(`ios/Obiter/${fileName}`, 'utf8')
}

function removeQuotes(value = '') {
  return value.replaceAll('"', '')
}

const infoPlist = plist.parse(readAppFile('Info.plist'))
const { objects } = xcode
  .project('ios/Obiter.xcodeproj/project.pbxproj')
  .parseSync().hash.project
const fontFileNames = readdirSync('src/assets/fonts').filter((name) =>
  name.endsWith('.ttf')
)

function getBuildPhaseFileNames(phaseType: string) {
  const [phase] = Object.values<{ files: { value: string }[] }>(
    objects[phaseType]
  )
  return phase.files.map(({ value }) => {
    const { path } =
      objects.PBXFileReference[objects.PBXBuildFile[value].fileRef]
    return basename(removeQuotes(path))
  })
}

describe('Info.plist', () => {
  it('enables background audio', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio'])
  })

  it('registers the obiter URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['obiter'])
  })

  it('accepts each outline format', () => {
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
      'org.opml.opml',
      'public.xml',
      'public.plain-text',
      'net.daringfireball.markdown',
      'org.openxmlformats.wordprocessingml.document',
    ])
  })

  it('receives copies of documents, never the originals', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false)
  })

  it('lists each app font and the icon font', () => {
    expect(infoPlist.UIAppFonts).toEqual([...fontFileNames, 'Lucide.ttf'])
  })
})

describe('the Xcode project', () => {
  it('references only files that exist', () => {
    const missingPaths = Object.values<FileReference>(objects.PBXFileReference)
      .filter(({ sourceTree }) => removeQuotes(sourceTree) === '<group>')
      .map(({ path }) => removeQuotes(path))
      // pod install generates these.
      .filter((path) => !path.startsWith('Target Support Files'))
      .filter((path) => !existsSync(`ios/${path}`))

    expect(missingPaths).toEqual([])
  })

  it('compiles each source file', () => {
    const sourceFileNames = readdirSync('ios/Obiter').filter((name) =>
      /\.(swift|m)$/.test(name)
    )

    expect(getBuildPhaseFileNames('PBXSourcesBuildPhase').sort()).toEqual(
      sourceFileNames
    )
  })

  it('bundles the fonts, the splash screen and the privacy manifest', () => {
    expect(getBuildPhaseFileNames('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([
        ...fontFileNames,
        'BootSplash.storyboard',
        'PrivacyInfo.xcprivacy',
      ])
    )
  })

  it.each([
    ['Release', '', 1],
    ['Release', 'http://api.example.com', 1],
    ['Release', 'https://api.example.com', 0],
    ['Debug', 'http://localhost:8000', 0],
  ])(
    'checks a %s build with API address "%s" and exits with %d',
    (configuration, apiUrl, expectedStatus) => {
      const { status } = spawnSync('/bin/sh', ['ios/check-api-url.sh'], {
        env: { CONFIGURATION: configuration, APP_API_URL: apiUrl },
      })

      expect(status).toBe(expectedStatus)
    }
  )
})

it('declares no tracking and no collected data', () => {
  expect(plist.parse(readAppFile('PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  })
})

it('starts the component that the entry registers', () => {
  expect(readAppFile('AppDelegate.swift')).toContain(
    `withModuleName: "${appName}"`
  )
})

it('registers the selectors that StoreKitModule.swift implements', () => {
  const declarations = readAppFile('StoreKitModule.m')
    .split('RCT_EXTERN_METHOD')
    .slice(1)

  const registeredSelectors = declarations.map((declaration) =>
    declaration.match(/\w+:/g)?.join('')
  )

  expect(registeredSelectors).toEqual(
    readAppFile('StoreKitModule.swift').match(/(?<=@objc\()[\w:]+:/g)
  )
})
