import type { Preferences } from '@steadyfork/core'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { useSavePreferences } from '../../hooks/profile/useProfileQueries'
import { HouseholdFields } from '../profile/HouseholdFields'
import { StepHeader } from './StepHeader'

export function HouseholdStepScreen() {
  const { t } = useTranslation()
  const { handleSubmit } = useFormContext<Preferences>()
  const savePreferences = useSavePreferences()
  const finishOnboarding = handleSubmit((preferences) => savePreferences.mutate(preferences))

  return (
    <Screen
      header={<StepHeader step={3} />}
      footer={
        <Button
          label={t('profile.finish')}
          isLoading={savePreferences.isPending}
          onPress={finishOnboarding}
        />
      }
    >
      <PageIntro title={t('profile.householdTitle')} message={t('profile.householdMessage')} />
      <HouseholdFields />
      <Notice
        icon={ShieldCheck}
        title={t('profile.privacyTitle')}
        message={t('profile.privacyMessage')}
      />
    </Screen>
  )
}
