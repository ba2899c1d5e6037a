import { t } from 'i18next'
import { shallow } from 'zustand/shallow'
import { shortenHeading } from '@/features/outlines/breadcrumb'
import type { OutlineLibrary } from '@/features/outlines/OutlineLibrary'
import { getEnclosingSection } from '@/features/outlines/rowTree'
import type { AudioSession, NowPlayingInfo } from '@/services/AudioSession'
import { logError } from '@/utils/logError'
import type { PlaybackController } from '../PlaybackController'

function getNowPlayingInfo(
  controller: PlaybackController
): NowPlayingInfo | null {
  const cursor = controller.findCursor()
  if (!cursor) return null

  const { outline, rows } = cursor.document
  const section = getEnclosingSection(rows, cursor.row)
  return {
    title: section ? shortenHeading(section.text) : outline.title,
    subtitle: section ? outline.title : t('common.appName'),
    isPlaying: controller.store.getState().status === 'playing',
  }
}

/** Keeps the lock screen's section, outline title and state up to date. */
export function publishNowPlaying(
  controller: PlaybackController,
  library: OutlineLibrary,
  audioSession: AudioSession
): void {
  let publishedInfo: NowPlayingInfo | null = null

  function publishChange(): void {
    const info = getNowPlayingInfo(controller)
    if (shallow(info, publishedInfo)) return
    publishedInfo = info
    if (info) audioSession.setNowPlaying(info).catch(logError)
  }

  controller.store.subscribe(publishChange)
  library.store.subscribe(publishChange)
}
