import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { SectionHeader } from '../../components/SectionHeader'
import type { ScreenProps } from '../../navigation/routes'
import { FirstNameField } from '../profile/FirstNameField'
import { GlucoseUnitRow } from '../profile/GlucoseUnitRow'
import { TargetRangeFields } from '../profile/TargetRangeFields'
import { StepHeader } from './StepHeader'

export function AboutYouStepScreen({ navigation }: ScreenProps<'AboutYouStep'>) {
  const { t } = useTranslation()
  const { isValid } = useFormState()

  return (
    <Screen
      header={<StepHeader step={1} />}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!isValid}
          onPress={() => navigation.navigate('FoodStep')}
        />
      }
    >
      <PageIntro title={t('profile.aboutTitle')} message={t('profile.aboutMessage')} />
      <FirstNameField />
      <SectionHeader title={t('profile.readings')} subtitle={t('profile.unitHint')} />
      <ListCard>
        <GlucoseUnitRow />
      </ListCard>
      <TargetRangeFields />
    </Screen>
  )
}
