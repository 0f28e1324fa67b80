import type { PropsWithChildren } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { Screen } from '../../components/Screen'
import { useSavePreferences } from '../../hooks/profile/useProfileQueries'
import { useDiscardGuard } from '../../navigation/useDiscardGuard'
import { useProfile } from '../../providers/contexts'
import { useToast } from '../../providers/ToastProvider'
import { usePreferencesForm } from '../profile/usePreferencesForm'

/** A screen that edits the stored preferences. Its children are fields of `screens/profile/`. */
export function PreferencesEditor({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation()
  const showToast = useToast()
  const form = usePreferencesForm(useProfile())
  const { isDirty, isValid } = form.formState
  const savePreferences = useSavePreferences()
  const leaveAfterSave = useDiscardGuard(isDirty)

  const submitForm = form.handleSubmit((preferences) =>
    savePreferences.mutate(preferences, {
      onSuccess() {
        showToast({ message: t('settings.saved') })
        leaveAfterSave()
      },
    }),
  )

  return (
    <FormProvider {...form}>
      <Screen
        header={<StackHeader title={title} />}
        footer={
          <Button
            label={t('common.save')}
            isDisabled={!isDirty || !isValid}
            isLoading={savePreferences.isPending}
            onPress={submitForm}
          />
        }
      >
        {children}
      </Screen>
    </FormProvider>
  )
}
