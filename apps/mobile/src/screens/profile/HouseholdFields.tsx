import { listSlots, MAX_HOUSEHOLD_SIZE, MEALS_PER_DAY_OPTIONS } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { SectionHeader } from '../../components/SectionHeader'
import { SegmentedControl } from '../../components/SegmentedControl'
import { Column, Row } from '../../components/Stack'
import { Stepper } from '../../components/Stepper'
import { Text } from '../../components/Text'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { usePreferenceField } from './usePreferencesForm'

const MEALS_PER_DAY_SEGMENTS = MEALS_PER_DAY_OPTIONS.map((value) => ({
  value,
  label: String(value),
}))

export function HouseholdFields() {
  const { t } = useTranslation()
  const [mealsPerDay, setMealsPerDay] = usePreferenceField('mealsPerDay')
  const [householdSize, setHouseholdSize] = usePreferenceField('householdSize')
  const isCramped = useIsCrampedLayout()
  const Layout = isCramped ? Column : Row

  return (
    <>
      <SectionHeader title={t('profile.mealsPerDay')} />
      <Card>
        <SegmentedControl
          label={t('profile.mealsPerDay')}
          options={MEALS_PER_DAY_SEGMENTS}
          value={mealsPerDay}
          onChange={setMealsPerDay}
        />
        <Text variant="label" color="textSecondary" align="center">
          {listSlots(mealsPerDay)
            .map((slot) => t(`plan.slots.${slot}`))
            .join(' · ')}
        </Text>
      </Card>
      <SectionHeader title={t('profile.householdSize')} />
      <Card>
        <Layout gap="md">
          <Column isFlexible={!isCramped}>
            <Text variant="label" color="textSecondary">
              {t('profile.householdHint')}
            </Text>
          </Column>
          <Stepper
            label={t('profile.householdSize')}
            value={householdSize}
            max={MAX_HOUSEHOLD_SIZE}
            onChange={setHouseholdSize}
          />
        </Layout>
      </Card>
    </>
  )
}
