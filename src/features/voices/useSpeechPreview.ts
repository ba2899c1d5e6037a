import { t } from 'i18next'
import { useEffect, useRef } from 'react'
import { useFeatures } from '@/features/useFeatures'

/** Returns a function that pauses playback and speaks a sample. */
export function useSpeechPreview(): (
  text: string,
  voiceId?: string | null
) => void {
  const { controller, notices, services, settings, voices } = useFeatures()
  const abortControllerRef = useRef<AbortController | null>(null)

  useEffect(() => {
    const stopPreview = (): void => abortControllerRef.current?.abort()
    const unsubscribe = controller.store.subscribe(({ status }) => {
      if (status === 'playing') stopPreview()
    })
    return () => {
      unsubscribe()
      stopPreview()
    }
  }, [controller])

  async function speakSample(
    text: string,
    chosenVoiceId: string | null,
    signal: AbortSignal
  ): Promise<void> {
    const { speed } = settings.store.getState()
    const voiceId = await voices.resolveVoiceId(chosenVoiceId)
    if (signal.aborted) return
    await services.speechEngine.speakUtterance({ text, speed, voiceId }, signal)
  }

  return (text, voiceId = settings.store.getState().voiceId) => {
    controller.pausePlayback()
    abortControllerRef.current?.abort()
    abortControllerRef.current = new AbortController()
    speakSample(text, voiceId, abortControllerRef.current.signal).catch(() =>
      notices.showNotice(t('voices.previewFailure'))
    )
  }
}
