import Trash from 'lucide-react-native/icons/trash'
import UserX from 'lucide-react-native/icons/user-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ListCard } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { useDeleteAccount, useDeleteLocalData } from '../../hooks/backup/useDeletion'
import { DeletionSheet, type DeletionKind } from './DeletionSheet'

export function DeletionRows() {
  const { t } = useTranslation()
  const [openKind, setOpenKind] = useState<DeletionKind | null>(null)
  const deletions = { deleteLocal: useDeleteLocalData(), deleteAccount: useDeleteAccount() }

  function openSheet(kind: DeletionKind) {
    deletions[kind].reset()
    setOpenKind(kind)
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={t('backup.deleteLocal.row')}
          titleColor="danger"
          isTitleStrong
          leading={<IconTile icon={Trash} tone="danger" />}
          onPress={() => openSheet('deleteLocal')}
        />
        <ListRow
          title={t('backup.deleteAccount.row')}
          titleColor="danger"
          isTitleStrong
          leading={<IconTile icon={UserX} tone="danger" />}
          onPress={() => openSheet('deleteAccount')}
        />
      </ListCard>
      {openKind && (
        <DeletionSheet
          kind={openKind}
          deletion={deletions[openKind]}
          onClose={() => setOpenKind(null)}
        />
      )}
    </>
  )
}
