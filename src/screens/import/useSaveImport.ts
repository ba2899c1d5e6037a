import { useFocusEffect } from '@react-navigation/native'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { t } from 'i18next'
import { useCallback } from 'react'
import type { OutlineRevision } from '@/features/outlines/createDocument'
import { QuotaExceededError } from '@/features/subscription/quota'
import { useFeatures } from '@/features/useFeatures'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import { waitForPaint } from '@/utils/waitForPaint'

/**
 * Saves `revision` and opens it. The mutation takes the id of the outline to
 * replace, or null to add a new one.
 */
export function useSaveImport(
  revision: OutlineRevision
): UseMutationResult<void, Error, string | null> {
  const { library, notices } = useFeatures()
  const navigation = useRootNavigation()

  async function saveRevision(replacedId: string | null): Promise<string> {
    if (replacedId === null) return (await library.addOutline(revision)).id

    const { changedRowCount } = await library.applyRevision(
      replacedId,
      revision
    )
    notices.showNotice(t('import.updated', { count: changedRowCount }))
    return replacedId
  }

  const mutation = useMutation({
    mutationFn: async (replacedId: string | null) => {
      await waitForPaint()
      const outlineId = await saveRevision(replacedId)
      if (!navigation.isFocused()) return
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Library' },
          { name: 'Outline', params: { outlineId } },
        ],
      })
    },
    onError: (error) => {
      if (error instanceof QuotaExceededError) {
        navigation.navigate('Paywall', { pendingTitle: revision.title })
      }
    },
  })

  // On returning from the Paywall with a free slot, the import continues.
  const { error, mutate } = mutation
  useFocusEffect(
    useCallback(() => {
      if (error instanceof QuotaExceededError && library.canAddOutline()) {
        mutate(null)
      }
    }, [error, library, mutate])
  )

  return mutation
}
