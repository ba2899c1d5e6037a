// Renders the app icons and splash logos from src/assets/logo.svg.
import { mkdirSync, readFileSync } from 'node:fs'
import { dirname } from 'node:path'
import sharp from 'sharp'

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res'
const IOS_ASSET_DIRECTORY = 'ios/Obiter/Images.xcassets'
const SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const SPLASH_LOGO_SIZE_DP = 96

const logoSvg = readFileSync('src/assets/logo.svg', 'utf8')
const foregroundSvg = logoSvg.replace(/<rect[^>]*\/>/, '')
const squareLogoSvg = logoSvg.replace(/ rx="\d+"/, '')

/** Renders `svg` at `sizePx`, centered on a transparent square canvas. */
function renderSvg(svg: string, sizePx: number, canvasSizePx = sizePx) {
  const marginPx = (canvasSizePx - sizePx) / 2
  return sharp(Buffer.from(svg)).resize(sizePx).extend({
    top: marginPx,
    right: marginPx,
    bottom: marginPx,
    left: marginPx,
    background: 'transparent',
  })
}

async function writeImage(
  outputPath: string,
  image: ReturnType<typeof renderSvg>
): Promise<void> {
  mkdirSync(dirname(outputPath), { recursive: true })
  await image.png({ compressionLevel: 9 }).toFile(outputPath)
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
    await writeImage(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      renderSvg(logoSvg, 44 * scale, 48 * scale)
    )
    // A launcher shows the central 72 dp of an adaptive icon's 108 dp layer.
    await writeImage(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
      renderSvg(foregroundSvg, 72 * scale, 108 * scale)
    )
    await writeImage(
      `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/bootsplash_logo.png`,
      renderSvg(logoSvg, SPLASH_LOGO_SIZE_DP * scale, 288 * scale)
    )
  }
}

async function writeIosImages(): Promise<void> {
  // iOS rounds the corners, and the App Store rejects an alpha channel.
  await writeImage(
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon.png`,
    renderSvg(squareLogoSvg, 1024).removeAlpha()
  )
  for (const scale of [1, 2, 3]) {
    await writeImage(
      `${IOS_ASSET_DIRECTORY}/BootSplashLogo.imageset/logo@${scale}x.png`,
      renderSvg(logoSvg, SPLASH_LOGO_SIZE_DP * scale)
    )
  }
}

void Promise.all([writeAndroidImages(), writeIosImages()])
