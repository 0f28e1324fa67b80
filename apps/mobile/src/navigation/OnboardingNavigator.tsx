import { createDefaultPreferences, suggestGlucoseUnit } from '@steadyfork/core'
import { FormProvider } from 'react-hook-form'
import { useAccount } from '../providers/contexts'
import { useLocale } from '../providers/LocaleProvider'
import { RestoreOfferScreen } from '../screens/backup/RestoreOfferScreen'
import { AboutYouStepScreen } from '../screens/onboarding/AboutYouStepScreen'
import { FoodStepScreen } from '../screens/onboarding/FoodStepScreen'
import { HouseholdStepScreen } from '../screens/onboarding/HouseholdStepScreen'
import { usePreferencesForm } from '../screens/profile/usePreferencesForm'
import { Stack } from './stack'
import { StackContainer } from './StackContainer'

/** The three steps edit one form. Saving it replaces this navigator with the main one. */
export function OnboardingNavigator() {
  const { account } = useAccount()
  const { regionCode } = useLocale()
  const form = usePreferencesForm(createDefaultPreferences(suggestGlucoseUnit(regionCode)))

  return (
    <FormProvider {...form}>
      <StackContainer>
        {!account.isNew && <Stack.Screen name="RestoreOffer" component={RestoreOfferScreen} />}
        <Stack.Screen name="AboutYouStep" component={AboutYouStepScreen} />
        <Stack.Screen name="FoodStep" component={FoodStepScreen} />
        <Stack.Screen name="HouseholdStep" component={HouseholdStepScreen} />
      </StackContainer>
    </FormProvider>
  )
}
