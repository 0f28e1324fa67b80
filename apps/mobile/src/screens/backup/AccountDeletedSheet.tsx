import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ErrorNotice } from '../../components/Notice'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useSignOut } from '../../hooks/account/useSignOut'

/** A toast cannot confirm the deletion, because signing out discards it. */
export function AccountDeletedSheet() {
  const { t } = useTranslation()
  const signOut = useSignOut()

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
