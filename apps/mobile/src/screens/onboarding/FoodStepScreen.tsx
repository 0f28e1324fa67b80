import { filterSuitableRecipes, type Preferences } from '@steadyfork/core'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useCatalogueItems } from '../../hooks/catalogue/useCatalogue'
import type { ScreenProps } from '../../navigation/routes'
import { DietStyleCards } from '../profile/DietStyleCards'
import { DislikesField } from '../profile/DislikesField'
import { IntoleranceChips } from '../profile/IntoleranceChips'
import { StepHeader } from './StepHeader'

function SuitableRecipeCount() {
  const { t } = useTranslation()
  const recipes = useCatalogueItems('recipe')
  const [intolerances, dietStyle, dislikes] = useWatch<
    Preferences,
    ['intolerances', 'dietStyle', 'dislikes']
  >({
    name: ['intolerances', 'dietStyle', 'dislikes'],
  })
  if (!recipes?.length) return null

  const count = filterSuitableRecipes(recipes, { intolerances, dietStyle, dislikes }).length
  return (
    <Column aria-live="polite" style={styles.footerItem}>
      <Text variant="bodyStrong">{t('profile.recipeCount', { count })}</Text>
      <Text variant="caption" color="textSecondary">
        {t('profile.suitYou')}
      </Text>
    </Column>
  )
}

export function FoodStepScreen({ navigation }: ScreenProps<'FoodStep'>) {
  const { t } = useTranslation()
  const footer = (
    <Row isWrapping>
      <SuitableRecipeCount />
      <Button
        label={t('common.continue')}
        onPress={() => navigation.navigate('HouseholdStep')}
        style={styles.footerItem}
      />
    </Row>
  )

  return (
    <Screen header={<StepHeader step={2} />} footer={footer}>
      <PageIntro title={t('profile.foodTitle')} message={t('profile.foodMessage')} />
      <IntoleranceChips />
      <DietStyleCards />
      <DislikesField />
    </Screen>
  )
}

const styles = StyleSheet.create({ footerItem: { flexGrow: 1, minWidth: '45%' } })
