import { useTranslation } from 'react-i18next'
import { ListCard } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { SectionHeader } from '../../components/SectionHeader'
import { Text } from '../../components/Text'

/** Must equal the limits that the import enforces in backend/src/content/catalogueLimits.ts. */
const SERVING_LIMITS = [
  { mealGroup: 'breakfast', kcal: 450, carbsG: 45, freeSugarsG: 5, satFatG: 7, sodiumMg: 650 },
  { mealGroup: 'main', kcal: 650, carbsG: 60, freeSugarsG: 5, satFatG: 7, sodiumMg: 750 },
  { mealGroup: 'snack', kcal: 250, carbsG: 20, freeSugarsG: 4, satFatG: 3, sodiumMg: 320 },
] as const

export function NutritionLimits() {
  const { t } = useTranslation()
  return (
    <>
      <SectionHeader
        title={t('settings.about.limitsTitle')}
        subtitle={t('settings.about.limitsSubtitle')}
      />
      <ListCard>
        {SERVING_LIMITS.map(({ mealGroup, ...limits }) => (
          <ListRow
            key={mealGroup}
            isTitleStrong
            title={t(`settings.about.mealGroups.${mealGroup}`)}
            subtitle={t('settings.about.limits', limits)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary">
        {t('settings.about.limitsNote')}
      </Text>
    </>
  )
}
