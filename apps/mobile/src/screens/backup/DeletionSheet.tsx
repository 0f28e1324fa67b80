import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { CheckMark } from '../../components/CheckMark'
import { ErrorNotice } from '../../components/Notice'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useSignOut } from '../../hooks/account/useSignOut'
import { useShareBackup } from '../../hooks/backup/useBackup'
import { SIZES, SPACING } from '../../theme'
import { BackupFirstCard } from './BackupFirstCard'
import { ProblemNotice } from './ProblemNotice'

export type DeletionKind = 'deleteLocal' | 'deleteAccount'

interface Props {
  kind: DeletionKind
  deletion: {
    mutate: () => void
    isPending: boolean
    isSuccess: boolean
    errorMessage: string | null
  }
  onClose: () => void
}

/** Confirms a deletion and offers a backup first. It stays open while the deletion runs. */
export function DeletionSheet({ kind, deletion, onClose }: Props) {
  const { t } = useTranslation()
  const sharing = useShareBackup()
  const signOut = useSignOut()
  // The button can appear where the row was, so without the checkbox a double tap would delete.
  const [isAcknowledged, setIsAcknowledged] = useState(false)

  function handleClose() {
    if (!deletion.isPending) onClose()
  }

  // Signing out discards a toast, and iOS cannot present a second sheet while this one closes.
  if (kind === 'deleteAccount' && deletion.isSuccess) {
    return (
      <Sheet
        title={t('backup.deleteAccount.doneTitle')}
        onClose={() => signOut.mutate()}
        footer={<Button label={t('common.done')} onPress={() => signOut.mutate()} />}
      >
        <Text color="textSecondary">{t('backup.deleteAccount.doneMessage')}</Text>
        <ErrorNotice error={signOut.error} />
      </Sheet>
    )
  }

  return (
    <Sheet
      title={t(`backup.${kind}.title`)}
      onClose={handleClose}
      footer={
        <>
          {deletion.errorMessage && <ProblemNotice message={deletion.errorMessage} />}
          <Button
            label={t(`backup.${kind}.confirm`)}
            variant="danger"
            isLoading={deletion.isPending}
            isDisabled={!isAcknowledged || sharing.isPending}
            onPress={() => deletion.mutate()}
          />
        </>
      }
    >
      <Text color="textSecondary">{t(`backup.${kind}.message`)}</Text>
      <BackupFirstCard sharing={sharing} isDisabled={deletion.isPending} />
      <Touchable
        role="checkbox"
        aria-checked={isAcknowledged}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
        style={styles.acknowledgement}
      >
        <CheckMark isChecked={isAcknowledged} />
        <Text variant="label">{t('backup.acknowledgement')}</Text>
      </Touchable>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  acknowledgement: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
})
