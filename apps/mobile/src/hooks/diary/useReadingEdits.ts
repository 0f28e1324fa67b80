import type { Reading } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { playLightHaptic } from '../../native/haptics'
import { deleteReading, saveReadings } from '../../storage/readingRepository'
import { useLocalMutation } from '../useLocalMutation'
import { useUndoToast } from '../useUndoToast'

export function useSaveReading() {
  return useLocalMutation({
    write: (database, reading: Reading) => saveReadings(database, [reading]),
    changedScopes: ['readings'],
    onSuccess: playLightHaptic,
  })
}

export function useDeleteReading() {
  const { t } = useTranslation()
  const showUndoToast = useUndoToast()
  const saveReading = useSaveReading()
  return useLocalMutation({
    write: (database, reading: Reading) => deleteReading(database, reading.id),
    changedScopes: ['readings'],
    onSuccess: (_result, reading) =>
      showUndoToast(t('diary.deleted'), () => saveReading.mutate(reading)),
  })
}
